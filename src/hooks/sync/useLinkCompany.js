import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../core/toasts.js';
import useAction from '../useAction.js';

function getResultToast({ name, refreshProblem }, codeStatus, t) {
  if (codeStatus === 'pending') return { kind: 'info', text: t('sync.scan.pending') };
  if (refreshProblem === 'unauthorized') return { kind: 'error', text: t('sync.scan.withdrawn') };
  if (codeStatus === 'discarded') return { kind: 'error', text: t('sync.scan.discarded') };
  if (!refreshProblem) return { kind: 'success', text: t('sync.scan.ready', { name }) };
  return { kind: 'info', text: t('sync.scan.readyUnconnected', { name }) };
}

/** Links the company of a setup code, shows the result of its first refresh and closes the Scan screen. */
export default function useLinkCompany() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return useAction(async ({ companies, sync }, code, choices) => {
    const company = await companies.get(await sync.link(code, choices));
    showToast(getResultToast(company, await sync.getCodeStatus(company.id, code), t));
    if (navigation.isFocused()) navigation.goBack();
    // Also when already granted: the request creates the Android notification channel.
    const shouldRequestPermission = company.hasPortal && (await sync.reminderState()) !== 'denied';
    if (shouldRequestPermission) await sync.allowReminders(t('sync.reminders.channel'));
  });
}
