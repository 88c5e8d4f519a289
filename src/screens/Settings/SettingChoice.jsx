import { useTranslation } from 'react-i18next';
import ChoiceGroup from '../../components/molecules/ChoiceGroup.jsx';
import useAction from '../../hooks/useAction.js';
import useSettings from '../../hooks/useSettings.js';

export default function SettingChoice({ name, options }) {
  const { t } = useTranslation();
  const value = useSettings()[name];
  const choose = useAction(({ settings }, option) => settings.update({ [name]: option }));
  return (
    <ChoiceGroup
      label={t(`settings.choices.${name}`)}
      options={options}
      labelOf={(option) => t(`settings.options.${option}`)}
      value={value}
      onChange={choose.run}
    />
  );
}
