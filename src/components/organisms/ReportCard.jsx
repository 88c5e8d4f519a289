import { formatDay, formatDuration } from '@fieldslip/rules';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import layout from '../../styles/layout.js';
import Badge from '../atoms/Badge.jsx';
import StripeCard from '../molecules/StripeCard.jsx';

const TONES = {
  draft: 'warning',
  replaced: 'neutral',
  signed: 'success',
  pending: 'info',
  failed: 'danger',
  done: 'success',
};

function stateOf({ status, uploadState, isReplaced }) {
  if (status === 'draft') return 'draft';
  if (isReplaced) return 'replaced';
  return uploadState === 'none' ? 'signed' : uploadState;
}

/** A draft or a signed report in a list, from its summary. In one customer's own list, the number is the title. */
export default function ReportCard({ report, withCustomer = true, onPress }) {
  const { t } = useTranslation();
  const state = stateOf(report);
  const figure = (key, text) => (
    <Text key={key} style={layout.figure}>
      {text}
    </Text>
  );
  const facts = [
    withCustomer && report.number && figure('number', report.number),
    report.workType && t(`common.workType.${report.workType}`),
    report.totalMinutes > 0 && figure('hours', formatDuration(report.totalMinutes)),
  ]
    .filter(Boolean)
    .flatMap((fact, index) => (index > 0 ? [' · ', fact] : [fact]));

  return (
    <StripeCard
      tone={TONES[state]}
      title={
        withCustomer
          ? report.customerName || t('common.report.noCustomer')
          : (report.number ?? t('common.report.draft'))
      }
      lines={[facts.length > 0 && facts, report.title]}
      badge={{ label: t(`common.report.${state}`) }}
      date={report.arrivalAt && formatDay(report.arrivalAt)}
      onPress={onPress}
    >
      {Boolean(report.hasClash) && (
        <Badge tone="danger" icon="alert-outline">
          {t('common.report.clash')}
        </Badge>
      )}
    </StripeCard>
  );
}
