import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/atoms/Button.jsx';
import QuietText from '../../components/atoms/QuietText.jsx';
import ChoiceGroup from '../../components/molecules/ChoiceGroup.jsx';
import Notice from '../../components/molecules/Notice.jsx';
import SectionCard from '../../components/molecules/SectionCard.jsx';
import CodeDetails from '../../components/organisms/CodeDetails.jsx';
import useLinkCompany from '../../hooks/sync/useLinkCompany.js';
import useOnline from '../../hooks/useOnline.js';
import useServices from '../../hooks/useServices.js';
import Screen from '../Screen.jsx';
import UploadsSwitch from './UploadsSwitch.jsx';

function outcomeOf(match, isSameCompany) {
  if (!match || isSameCompany === false) return 'add';
  if (match.needsConfirmation && !isSameCompany) return null;
  return match.company.removedAt ? 'restore' : 'update';
}

export default function CodePreview({ preview, onBack }) {
  const { t } = useTranslation();
  const { code, match } = preview;
  const { hasAddress } = useServices().backend;
  const isOnline = useOnline();
  const [uploads, setUploads] = useState(preview.uploads);
  const [isSameCompany, setIsSameCompany] = useState(null);
  const link = useLinkCompany();
  const outcome = outcomeOf(match, isSameCompany);

  const footer = (
    <Button
      kind="main"
      icon="check"
      disabled={!outcome}
      loading={link.busy}
      onPress={() => link.run(code, { uploads, isSameCompany })}
    >
      {t('sync.preview.confirm')}
    </Button>
  );
  return (
    <Screen title={t('sync.preview.title')} onBack={onBack} footer={footer}>
      <CodeDetails code={code} badge={outcome && t(`sync.preview.outcome.${outcome}`)} />
      {match?.needsConfirmation && (
        <SectionCard>
          <ChoiceGroup
            label={t('sync.preview.sameVat', { name: match.company.name })}
            options={[true, false]}
            labelOf={(isSame) => t(isSame ? 'sync.preview.same' : 'sync.preview.separate')}
            value={isSameCompany}
            onChange={setIsSameCompany}
          />
        </SectionCard>
      )}
      {outcome && outcome !== 'add' && <Notice>{t('sync.preview.keeps', { name: match.company.name })}</Notice>}
      <SectionCard title={t('sync.office.title')} icon="cloud-outline">
        {code.portalToken ? (
          <>
            <UploadsSwitch value={uploads} onValueChange={setUploads} />
            {!hasAddress && <Notice tone="warning">{t('sync.problem.noAddress')}</Notice>}
            {hasAddress && !isOnline && !match?.company.grantedPrefix && (
              <Notice tone="warning">{t('sync.preview.offline')}</Notice>
            )}
          </>
        ) : (
          <QuietText>{t('sync.preview.noPortal')}</QuietText>
        )}
      </SectionCard>
    </Screen>
  );
}
