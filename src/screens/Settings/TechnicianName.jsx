import { useTranslation } from 'react-i18next';
import TextField from '../../components/atoms/TextField.jsx';
import { KEYBOARDS } from '../../core/keyboards.js';
import describeError from '../../helpers/describeError.js';
import useTechnicianName from '../../hooks/settings/useTechnicianName.js';

export default function TechnicianName() {
  const { t } = useTranslation();
  const { name, error, change } = useTechnicianName();
  return (
    <TextField
      label={t('settings.name.label')}
      help={t('settings.name.help')}
      error={error && describeError(error, t)}
      value={name}
      onChangeText={change}
      {...KEYBOARDS.name}
      autoComplete="name"
    />
  );
}
