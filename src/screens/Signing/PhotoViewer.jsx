import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import FullScreenModal from '../../components/molecules/FullScreenModal.jsx';
import PhotoDetails from './PhotoDetails.jsx';
import PhotoMarker from './PhotoMarker.jsx';

/** Shows a draft's photos full screen, starting at `index`. Every edit calls `onChange` with a new `photos` array. */
export default function PhotoViewer({ draftId, photos, index, readOnly, onChange, onRemove, onClose }) {
  const { t } = useTranslation();
  const [currentIndex, setCurrentIndex] = useState(index);
  const [isMarking, setIsMarking] = useState(false);
  const markerRef = useRef(null);
  const photo = photos[currentIndex];
  if (!photo) return null;

  const updatePhoto = (edited) => onChange(photos.map((other) => (other.id === edited.id ? edited : other)));

  function movePhoto(newIndex) {
    const reordered = photos.filter((other) => other !== photo);
    reordered.splice(newIndex, 0, photo);
    onChange(reordered);
    setCurrentIndex(newIndex);
  }

  function finishMarking(markedPhoto) {
    updatePhoto(markedPhoto);
    setIsMarking(false);
  }

  // Closes the viewer, because the undo toast appears in the editor.
  function removePhoto() {
    onClose();
    onRemove(photo);
  }

  function handleBackButton() {
    if (isMarking) markerRef.current.requestClose();
    else onClose();
  }

  return (
    <FullScreenModal label={t('pdf.photos')} onRequestClose={handleBackButton}>
      {isMarking ? (
        <PhotoMarker
          ref={markerRef}
          draftId={draftId}
          photo={photo}
          onSaved={finishMarking}
          onClose={() => setIsMarking(false)}
        />
      ) : (
        <PhotoDetails
          photos={photos}
          index={currentIndex}
          readOnly={readOnly}
          onIndexChange={setCurrentIndex}
          onCaptionChange={(caption) => updatePhoto({ ...photo, caption })}
          onMove={movePhoto}
          onMark={() => setIsMarking(true)}
          onRemove={removePhoto}
          onClose={() => onClose()}
        />
      )}
    </FullScreenModal>
  );
}
