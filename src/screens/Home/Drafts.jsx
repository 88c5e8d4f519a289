import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Badge from '../../components/atoms/Badge.jsx';
import Button from '../../components/atoms/Button.jsx';
import LoadState from '../../components/molecules/LoadState.jsx';
import SectionHeading from '../../components/molecules/SectionHeading.jsx';
import useServiceQuery from '../../hooks/useServiceQuery.js';
import layout from '../../styles/layout.js';
import ReportLink from '../History/ReportLink.jsx';

const SHOWN_AT_FIRST = 5;

export default function Drafts({ companyId }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const query = useServiceQuery(['drafts', companyId], (services) => services.drafts.list(companyId));
  const drafts = query.data ?? [];

  if (drafts.length === 0 && !query.error) return null;
  return (
    <LoadState query={query}>
      <SectionHeading
        icon="file-edit-outline"
        title={t('home.drafts')}
        right={<Badge>{drafts.length}</Badge>}
        style={layout.listHeading}
      />
      {drafts.slice(0, shown).map((draft) => (
        <ReportLink key={draft.id} report={draft} />
      ))}
      {drafts.length > shown && (
        <Button kind="text" icon="chevron-down" onPress={() => setShown(Infinity)}>
          {t('home.allDrafts')}
        </Button>
      )}
    </LoadState>
  );
}
