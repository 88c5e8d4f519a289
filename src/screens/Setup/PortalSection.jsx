import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/atoms/Button.jsx';
import SectionCard from '../../components/molecules/SectionCard.jsx';
import useOfficeStatus from '../../hooks/sync/useOfficeStatus.js';
import useAction from '../../hooks/useAction.js';
import RefreshHint from './RefreshHint.jsx';
import SendSinceDialog from './SendSinceDialog.jsx';
import UnsentNotice from './UnsentNotice.jsx';
import UploadsSwitch from './UploadsSwitch.jsx';

/** A company's link to its office. What is changed here holds at once, without the form's Save. */
export default function PortalSection({ companyId }) {
  const { t } = useTranslation();
  const { data: status } = useOfficeStatus(companyId);
  const [isChoosing, setIsChoosing] = useState(false);
  const setUploads = useAction(({ sync }, isOn) => sync.setUploads(companyId, isOn));

  if (!status?.hasPortal) return null;
  return (
    <SectionCard title={t('sync.office.title')} icon="cloud-outline">
      <RefreshHint status={status} />
      <UploadsSwitch value={status.uploads} onValueChange={setUploads.run} />
      <UnsentNotice companyId={companyId} />
      <Button
        kind="outlined"
        icon="calendar-arrow-right"
        disabled={!status.uploads}
        onPress={() => setIsChoosing(true)}
      >
        {t('sync.since.title')}
      </Button>
      {isChoosing && <SendSinceDialog companyId={companyId} onClose={() => setIsChoosing(false)} />}
    </SectionCard>
  );
}
