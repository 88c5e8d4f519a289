import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Text } from 'react-native-paper';
import Button from '../../components/atoms/Button.jsx';
import layout from '../../styles/layout.js';
import CaptionField from './CaptionField.jsx';
import PhotoMarker from './PhotoMarker.jsx';
import PhotoModal from './PhotoModal.jsx';
import PhotoStage from './PhotoStage.jsx';

/** A draft's photos on the whole screen, starting at `index`. Every edit goes to `onChange` at once, as a new list. */
export default function PhotoViewer({ draftId, photos, index, readOnly, onChange, onRemove, onClose }) {
  const { t } = useTranslation();
  const [at, setAt] = useState(index);
  const [isMarking, setIsMarking] = useState(false);
  const photo = photos[at];
  if (!photo) return null;

  const title = t('signing.photo.title', { position: at + 1, total: photos.length });
  const hasNeighbour = (step) => Boolean(photos[at + step]);
  const show = (step) => hasNeighbour(step) && setAt(at + step);
  const replace = (edited) => onChange(photos.map((other) => (other.id === edited.id ? edited : other)));

  function move(step) {
    const reordered = [...photos];
    [reordered[at], reordered[at + step]] = [photos[at + step], photo];
    onChange(reordered);
    show(step);
  }

  function startMarking() {
    Keyboard.dismiss();
    setIsMarking(true);
  }

  function keepMarks(marked) {
    replace(marked);
    setIsMarking(false);
  }

  // The offer to undo appears in the editor.
  function remove() {
    onClose();
    onRemove(photo);
  }

  const tools = (
    <>
      <CaptionField
        key={photo.id}
        initialCaption={photo.caption}
        onChange={(caption) => replace({ ...photo, caption })}
      />
      {photos.length > 1 && (
        <View style={layout.row}>
          <Button kind="text" disabled={!hasNeighbour(-1)} onPress={() => move(-1)} style={layout.fill}>
            {t('signing.photo.moveEarlier')}
          </Button>
          <Button kind="text" disabled={!hasNeighbour(1)} onPress={() => move(1)} style={layout.fill}>
            {t('signing.photo.moveLater')}
          </Button>
        </View>
      )}
      <View style={layout.row}>
        <Button kind="outlined" icon="draw" onPress={startMarking} style={layout.fill}>
          {t('signing.photo.mark')}
        </Button>
        <Button kind="main" onPress={() => onClose()} style={layout.fill}>
          {t('common.done')}
        </Button>
      </View>
    </>
  );

  return (
    <PhotoModal
      title={title}
      actions={[!readOnly && { icon: 'trash-can-outline', label: t('signing.photo.remove'), onPress: remove }]}
      footer={readOnly ? Boolean(photo.caption) && <Text variant="bodyLarge">{photo.caption}</Text> : tools}
      onClose={() => onClose()}
    >
      <PhotoStage
        photo={photo}
        label={photo.caption || title}
        hasPrevious={hasNeighbour(-1)}
        hasNext={hasNeighbour(1)}
        onStep={show}
      />
      {isMarking && (
        <PhotoMarker draftId={draftId} photo={photo} onSaved={keepMarks} onClose={() => setIsMarking(false)} />
      )}
    </PhotoModal>
  );
}
