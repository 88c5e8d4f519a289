import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../core/toasts.js';
import useAction from '../useAction.js';
import useServiceQuery from '../useServiceQuery.js';

/** What erasing a customer would take, and the action that does it and leaves every screen that showed them. */
export default function useCustomerErasure(customerId) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useServiceQuery(
    ['customerErasure', customerId],
    ({ customers }) => customers.erasureFacts(customerId),
    { live: false },
  );
  const erase = useAction(async ({ customers }) => {
    await customers.erase(customerId);
    navigation.popToTop();
    showToast({ kind: 'success', text: t('customers.erase.done') });
  });
  return { query, erase };
}
