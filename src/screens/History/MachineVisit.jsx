import { formatDay, formatQuantity } from '@fieldslip/rules';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import QuietText from '../../components/atoms/QuietText.jsx';
import StripeCard from '../../components/molecules/StripeCard.jsx';

/** One visit to a machine, from its report document: what was wrong, what was done and which parts went in. */
export default function MachineVisit({ report, onPress }) {
  const { t, i18n } = useTranslation();
  const partLine = ({ description, code, quantity }) =>
    `${formatQuantity(quantity, i18n.language)} × ${[description, code].filter(Boolean).join(' · ')}`;
  const facts = [
    [t('pdf.diagnosis'), report.diagnosis],
    [t('pdf.tasksDone'), report.tasksDone],
    [t('history.machine.parts'), report.parts.map(partLine).join('\n')],
  ].filter(([, text]) => text);

  return (
    <StripeCard
      tone={report.workType === 'breakdown' ? 'warning' : 'info'}
      title={report.number}
      lines={[report.customer.name]}
      badge={{ label: t(`common.workType.${report.workType}`) }}
      date={formatDay(report.arrivalAt)}
      onPress={onPress}
    >
      {facts.map(([label, text]) => (
        <View key={label}>
          <QuietText variant="labelMedium">{label}</QuietText>
          <Text variant="bodyLarge">{text}</Text>
        </View>
      ))}
    </StripeCard>
  );
}
