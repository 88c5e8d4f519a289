import { useField } from 'formik';
import { useTranslation } from 'react-i18next';
import PicturePicker from '../../components/molecules/PicturePicker.jsx';
import SectionCard from '../../components/molecules/SectionCard.jsx';
import LogoCropper from '../../components/organisms/LogoCropper.jsx';
import useLogoPicker from '../../hooks/companies/useLogoPicker.js';
import useFileUri from '../../hooks/useFileUri.js';

/** The form's `logoUri` is undefined while the stored logo stays, and null once that is removed. */
export default function LogoSection({ storedPath }) {
  const { t } = useTranslation();
  const [{ value }, , { setValue }] = useField('logoUri');
  const storedUri = useFileUri(storedPath);
  const { picture, pick, crop, close, busy } = useLogoPicker(setValue);
  return (
    <SectionCard title={t('companies.logo.title')} icon="image-outline">
      <PicturePicker
        uri={value === undefined ? storedUri : value}
        label={t('companies.logo.picture')}
        help={t('companies.logo.help')}
        addLabel={t('companies.logo.choose')}
        icon="image-plus-outline"
        busy={busy}
        onPick={pick}
        onRemove={() => setValue(null)}
      />
      {picture && <LogoCropper picture={picture} busy={busy} onCrop={crop} onClose={close} />}
    </SectionCard>
  );
}
