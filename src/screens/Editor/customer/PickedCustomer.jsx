import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Badge from '../../../components/atoms/Badge.jsx';
import Button from '../../../components/atoms/Button.jsx';
import { spacing } from '../../../core/theme.js';
import { useFormSlice } from '../../../hooks/editor/formContext.js';
import useCustomerChoice from '../../../hooks/editor/useCustomerChoice.js';
import layout from '../../../styles/layout.js';

export default function PickedCustomer() {
  const { t } = useTranslation();
  const { clear } = useCustomerChoice();
  const isShown = useFormSlice(({ values, draft }) => Boolean(values.customerId) && !draft.isLocked);
  if (!isShown) return null;
  return (
    <View style={[layout.row, styles.row]}>
      <View style={layout.fill}>
        <Badge tone="success" icon="account-check-outline">
          {t('editor.customer.picked')}
        </Badge>
      </View>
      <Button kind="text" aria-label={t('editor.customer.change')} onPress={clear}>
        {t('common.change')}
      </Button>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginVertical: -spacing.sm, marginRight: -spacing.md },
});
