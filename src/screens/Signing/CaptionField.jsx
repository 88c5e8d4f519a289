import { shortText } from '@fieldslip/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import TextField from '../../components/atoms/TextField.jsx';

const captionSchema = shortText();

/** Holds its own text, so that typing never waits for the form. */
export default function CaptionField({ initialCaption, onChange }) {
  const { t } = useTranslation();
  const [caption, setCaption] = useState(initialCaption);
  return (
    <TextField
      label={t('signing.photo.caption')}
      value={caption}
      error={captionSchema.isValidSync(caption) ? undefined : t('validation.shortTextTooLong')}
      enterKeyHint="done"
      disableFullscreenUI
      onChangeText={(text) => {
        setCaption(text);
        onChange(text);
      }}
    />
  );
}
