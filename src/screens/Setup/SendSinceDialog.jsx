import { formatDay, toTimestamp } from '@fieldslip/rules';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DatePickerModal } from 'react-native-paper-dates';
import QuietText from '../../components/atoms/QuietText.jsx';
import ChoiceGroup from '../../components/molecules/ChoiceGroup.jsx';
import ConfirmDialog from '../../components/molecules/ConfirmDialog.jsx';
import { showToast } from '../../core/toasts.js';
import useAction from '../../hooks/useAction.js';
import useDevice from '../../hooks/useDevice.js';
import useServiceQuery from '../../hooks/useServiceQuery.js';

export default function SendSinceDialog({ companyId, onClose }) {
  const { t, i18n } = useTranslation();
  const today = startOfDay(useDevice().now());
  const [choice, setChoice] = useState('week');
  const [picked, setPicked] = useState(today);
  const [isPicking, setIsPicking] = useState(false);
  const starts = { week: subDays(today, 7), month: subDays(today, 30), all: new Date(0), picked };
  const since = starts[choice];

  const key = ['reportsSince', companyId, since.getTime()];
  const { data: count } = useServiceQuery(key, ({ sync }) => sync.countSince(companyId, since), { keepPrevious: true });
  const send = useAction(async ({ sync }) => {
    await sync.sendSince(companyId, since);
    showToast({ kind: 'success', text: t('sync.since.queued', { count }) });
    onClose();
  });

  function pick({ date }) {
    setPicked(startOfDay(date));
    setChoice('picked');
    setIsPicking(false);
  }

  const labelOf = (option) =>
    option === 'picked' && choice === option ? formatDay(toTimestamp(picked)) : t(`sync.since.start.${option}`);

  return (
    <ConfirmDialog
      title={t('sync.since.title')}
      confirmLabel={t('sync.since.send', { count })}
      busy={send.busy}
      onConfirm={count > 0 ? send.run : undefined}
      onDismiss={onClose}
    >
      <ChoiceGroup
        label={t('sync.since.label')}
        options={Object.keys(starts)}
        labelOf={labelOf}
        value={choice}
        onChange={(option) => (option === 'picked' ? setIsPicking(true) : setChoice(option))}
      />
      <QuietText>{t(count === 0 ? 'sync.since.none' : 'sync.since.help')}</QuietText>
      <DatePickerModal
        visible={isPicking}
        mode="single"
        locale={i18n.language}
        date={picked}
        validRange={{ endDate: today }}
        startWeekOnMonday
        inputEnabled={false}
        onConfirm={pick}
        onDismiss={() => setIsPicking(false)}
      />
    </ConfirmDialog>
  );
}
