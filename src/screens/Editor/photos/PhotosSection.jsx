import { LIMITS } from '@fieldslip/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QuietText from '../../../components/atoms/QuietText.jsx';
import { useForm, useFormSlice, useIsLocked } from '../../../hooks/editor/formContext.js';
import useRows from '../../../hooks/editor/useRows.js';
import layout from '../../../styles/layout.js';
import { PhotoViewer } from '../../Signing/index.js';
import FormSection from '../FormSection.jsx';
import AddPhotos from './AddPhotos.jsx';
import DraftPhoto from './DraftPhoto.jsx';

export default function PhotosSection() {
  const { t } = useTranslation();
  const form = useForm();
  const { remove } = useRows('photos');
  const photos = useFormSlice(({ values }) => values.photos);
  const isLocked = useIsLocked();
  const [openIndex, setOpenIndex] = useState(null);

  function closeViewer() {
    setOpenIndex(null);
    form.save();
  }

  return (
    <FormSection
      name="photos"
      icon="camera-outline"
      isEmpty={photos.length === 0}
      right={<QuietText>{t('editor.photos.tally', { used: photos.length })}</QuietText>}
    >
      {photos.length > 0 && (
        <View style={layout.wrap}>
          {photos.map((photo, index) => (
            <DraftPhoto key={photo.id} photo={photo} index={index} onOpen={setOpenIndex} />
          ))}
        </View>
      )}
      {!isLocked && <AddPhotos isFull={photos.length >= LIMITS.photos} />}
      {openIndex !== null && (
        <PhotoViewer
          draftId={form.draftId}
          photos={photos}
          index={openIndex}
          readOnly={isLocked}
          onChange={(changed) => form.type('photos', changed)}
          onRemove={({ id }) => remove(id)}
          onClose={closeViewer}
        />
      )}
    </FormSection>
  );
}
