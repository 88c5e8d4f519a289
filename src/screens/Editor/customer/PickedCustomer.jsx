import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Badge from '../../../components/atoms/Badge.jsx';
import Button from '../../../components/atoms/Button.jsx';
import { spacing } from '../../../core/theme.js';
import { useForm, useFormSlice, useIsLocked } from '../../../hooks/editor/formContext.js';
import useCustomerChoice from '../../../hooks/editor/useCustomerChoice.js';
import useServiceQuery from '../../../hooks/useServiceQuery.js';
import layout from '../../../styles/layout.js';

const BADGES = {
  existing: { tone: 'success', icon: 'account-check-outline' },
  renamed: { tone: 'warning', icon: 'account-edit-outline' },
  new: { tone: 'info', icon: 'account-plus-outline' },
};

// Typing is followed through the saved form, so that a keystroke runs no query. A pick is followed at once.
const selectForm = ({ values, savedValues }) => (values.customerId === savedValues.customerId ? savedValues : values);

function useCustomerOutcome() {
  const { companyId } = useForm();
  const customerId = useFormSlice((state) => selectForm(state).customerId);
  const customer = useFormSlice((state) => selectForm(state).customer);
  const initialCustomer = useFormSlice((state) => selectForm(state).initialCustomer);
  const form = { customerId, customer, initialCustomer };
  const { data } = useServiceQuery(
    ['customerOutcome', companyId, form],
    async ({ customers }) => ({ customerId, outcome: await customers.predictOutcome(companyId, form) }),
    { keepPrevious: true },
  );
  // The previous result stays while a new one loads, unless it is for another pick.
  return data && data.customerId === customerId ? data.outcome : null;
}

/** Says what Finalize will do with a picked customer, or with one that a typed VAT number would rename. */
export default function PickedCustomer() {
  const { t } = useTranslation();
  const { clear } = useCustomerChoice();
  const outcome = useCustomerOutcome();
  const isPicked = useFormSlice(({ values }) => Boolean(values.customerId));
  const isLocked = useIsLocked();
  if (isLocked || !(isPicked || outcome?.kind === 'renamed')) return null;
  return (
    <View style={[layout.row, styles.row]}>
      <View aria-live="polite" style={layout.fill}>
        {outcome && (
          <Badge {...BADGES[outcome.kind]} style={styles.badge}>
            {t(`editor.customer.outcome.${outcome.kind}`, { name: outcome.storedName })}
          </Badge>
        )}
      </View>
      <Button kind="text" aria-label={t('editor.customer.change')} onPress={clear}>
        {t('common.change')}
      </Button>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginVertical: -spacing.sm, marginRight: -spacing.md },
  badge: { marginVertical: spacing.sm },
});
