import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/atoms/Button.jsx';
import ConfirmDialog from '../../components/molecules/ConfirmDialog.jsx';
import Notice from '../../components/molecules/Notice.jsx';
import StripeCard from '../../components/molecules/StripeCard.jsx';
import useAction from '../../hooks/useAction.js';
import layout from '../../styles/layout.js';

export default function RemovedCompany({ company, facts }) {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  const restore = useAction(({ companies }) => companies.restore(company.id));
  const erase = useAction(({ companies }) => companies.erase(company.id));

  return (
    <StripeCard title={company.name} lines={[t('companies.removed.reports', { count: facts.reports })]}>
      <View style={layout.wrap}>
        <Button kind="outlined" loading={restore.busy} onPress={restore.run} style={styles.button}>
          {t('companies.removed.restore')}
        </Button>
        <Button kind="danger" onPress={() => setIsAsking(true)} style={styles.button}>
          {t('companies.erase.action')}
        </Button>
      </View>
      <ConfirmDialog
        visible={isAsking}
        title={t('companies.erase.title', { name: company.name })}
        text={t('companies.erase.text', { count: facts.reports })}
        confirmLabel={t('companies.erase.confirm')}
        danger
        busy={erase.busy}
        onConfirm={erase.run}
        onDismiss={() => setIsAsking(false)}
      >
        {facts.unsent > 0 && <Notice tone="danger">{t('companies.erase.unsent', { count: facts.unsent })}</Notice>}
      </ConfirmDialog>
    </StripeCard>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
