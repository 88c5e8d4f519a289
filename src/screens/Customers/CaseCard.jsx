import { formatDuration } from '@fieldslip/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Badge from '../../components/atoms/Badge.jsx';
import Button from '../../components/atoms/Button.jsx';
import IconButton from '../../components/atoms/IconButton.jsx';
import QuietText from '../../components/atoms/QuietText.jsx';
import SectionCard from '../../components/molecules/SectionCard.jsx';
import useOpenDraft from '../../hooks/useOpenDraft.js';
import layout from '../../styles/layout.js';
import ReportLink from '../History/ReportLink.jsx';
import RenameCaseDialog from './RenameCaseDialog.jsx';

export default function CaseCard({ serviceCase }) {
  const { t } = useTranslation();
  const [isRenaming, setRenaming] = useState(false);
  const { title, status, visits, latestVisit, totalMinutes } = serviceCase;
  const continuation = useOpenDraft((drafts) => drafts.continueFrom(latestVisit.id));
  const rename = (
    <IconButton icon="pencil-outline" label={t('customers.cases.rename')} onPress={() => setRenaming(true)} />
  );

  return (
    <SectionCard role="group" aria-label={title} title={title} right={rename}>
      <View style={layout.row}>
        <Badge tone={status === 'open' ? 'warning' : 'neutral'}>{t(`customers.cases.${status}`)}</Badge>
        <QuietText>{t('customers.cases.total', { hours: formatDuration(totalMinutes) })}</QuietText>
      </View>
      {visits.map((visit) => (
        <ReportLink key={visit.id} report={visit} withCustomer={false} />
      ))}
      <Button kind="outlined" icon="subdirectory-arrow-right" loading={continuation.busy} onPress={continuation.run}>
        {t('customers.continuationOf', { number: latestVisit.number })}
      </Button>
      {isRenaming && <RenameCaseDialog serviceCase={serviceCase} onClose={() => setRenaming(false)} />}
    </SectionCard>
  );
}
