import { formatDay, toTimestamp } from '@fieldslip/rules';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import QuietText from '../../components/atoms/QuietText.jsx';
import CalendarDialog from '../../components/molecules/CalendarDialog.jsx';
import ChoiceGroup from '../../components/molecules/ChoiceGroup.jsx';
import ConfirmDialog from '../../components/molecules/ConfirmDialog.jsx';
import { showToast } from '../../core/toasts.js';
import useAction from '../../hooks/useAction.js';
import useDevice from '../../hooks/useDevice.js';
import useServiceQuery from '../../hooks/useServiceQuery.js';

export default function SendSinceDialog({ companyId, onClose }) {
  const { t } = useTranslation();
  const today = startOfDay(useDevice().now());
  const [choice, setChoice] = useState('week');
  const [customDate, setCustomDate] = useState(today);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const startDates = { week: subDays(today, 7), month: subDays(today, 30), all: new Date(0), custom: customDate };
  const since = startDates[choice];

  const key = ['reportsSince', companyId, since.getTime()];
  const { data: count } = useServiceQuery(key, ({ sync }) => sync.countSince(companyId, since), { keepPrevious: true });
  const sendReports = useAction(async ({ sync }) => {
    await sync.sendSince(companyId, since);
    showToast({ kind: 'success', text: t('sync.since.queued', { count }) });
    onClose();
  });

  function selectDate(date) {
    setCustomDate(date);
    setChoice('custom');
    setIsCalendarOpen(false);
  }

  const getLabel = (option) =>
    option === 'custom' && choice === option ? formatDay(toTimestamp(customDate)) : t(`sync.since.start.${option}`);

  if (isCalendarOpen) {
    return (
      <CalendarDialog
        title={t('sync.since.title')}
        date={customDate}
        maxDate={today}
        onSelect={selectDate}
        onDismiss={() => setIsCalendarOpen(false)}
      />
    );
  }

  return (
    <ConfirmDialog
      title={t('sync.since.title')}
      confirmLabel={t('sync.since.send', { count })}
      busy={sendReports.busy}
      onConfirm={count > 0 ? sendReports.run : undefined}
      onDismiss={onClose}
    >
      <ChoiceGroup
        label={t('sync.since.label')}
        options={Object.keys(startDates)}
        labelOf={getLabel}
        value={choice}
        onChange={(option) => (option === 'custom' ? setIsCalendarOpen(true) : setChoice(option))}
      />
      <QuietText>{t(count === 0 ? 'sync.since.none' : 'sync.since.help')}</QuietText>
    </ConfirmDialog>
  );
}
