import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../core/toasts.js';
import useAction from '../useAction.js';

function toastOf({ name, refreshProblem }, t) {
  if (!refreshProblem) return { kind: 'success', text: t('sync.scan.ready', { name }) };
  if (refreshProblem === 'unauthorized') return { kind: 'error', text: t('sync.scan.withdrawn') };
  return { kind: 'info', text: t('sync.scan.readyUnconnected', { name }) };
}

/** Confirms a setup code, says how the office took it, and returns to where the scan began. */
export default function useLinkCompany() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return useAction(async ({ companies, sync }, code, choices) => {
    const company = await companies.get(await sync.link(code, choices));
    showToast(toastOf(company, t));
    if (navigation.isFocused()) navigation.goBack();
    const canAsk = company.hasPortal && (await sync.reminderState()) === 'undetermined';
    if (canAsk) await sync.allowReminders(t('sync.reminders.channel'));
  });
}
