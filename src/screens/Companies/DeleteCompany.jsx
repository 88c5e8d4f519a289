import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/atoms/Button.jsx';
import ConfirmDialog from '../../components/molecules/ConfirmDialog.jsx';
import Notice from '../../components/molecules/Notice.jsx';
import useAction from '../../hooks/useAction.js';

export default function DeleteCompany({ company, onDeleted }) {
  const { t } = useTranslation();
  const [facts, setFacts] = useState(null);
  const close = () => setFacts(null);
  const ask = useAction(async ({ companies }) => setFacts(await companies.removalFacts(company.id)));
  const remove = useAction(async ({ companies }) => {
    await companies.remove(company.id);
    close();
    onDeleted();
  });

  return (
    <>
      <Button kind="danger" icon="delete-outline" onPress={ask.run}>
        {t('companies.delete.action')}
      </Button>
      {facts?.drafts > 0 && (
        <ConfirmDialog
          title={t('companies.delete.blockedTitle')}
          text={t('companies.delete.blocked', { count: facts.drafts })}
          onDismiss={close}
        />
      )}
      {facts?.drafts === 0 && (
        <ConfirmDialog
          title={t('companies.delete.title', { name: company.name })}
          text={t('companies.delete.kept')}
          confirmLabel={t('common.delete')}
          danger
          busy={remove.busy}
          onConfirm={remove.run}
          onDismiss={close}
        >
          {Boolean(company.hasPortal) && <Notice>{t('companies.delete.linked')}</Notice>}
          {facts.unsent > 0 && <Notice tone="warning">{t('companies.delete.unsent', { count: facts.unsent })}</Notice>}
        </ConfirmDialog>
      )}
    </>
  );
}
