import { formatDuration } from '@fieldslip/rules';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import SectionHeading from '../../components/molecules/SectionHeading.jsx';
import layout from '../../styles/layout.js';

export default function MonthHeading({ month: { key, count, minutes } }) {
  const { t, i18n } = useTranslation();
  // The middle of the month falls in it in every time zone.
  const name = new Date(`${key}-15`).toLocaleDateString(i18n.language, { month: 'long', year: 'numeric' });
  const total = (
    <Text variant="bodyMedium" style={layout.figure}>
      {t('history.monthTotal', { count, hours: formatDuration(minutes) })}
    </Text>
  );
  return <SectionHeading title={name} right={total} style={layout.listHeading} />;
}
