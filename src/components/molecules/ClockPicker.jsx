import { parseClock } from '@fieldslip/rules';
import ClockDialog from './ClockDialog.jsx';

/** Adapts ClockDialog to times such as '09:30'. It opens on `time`, or on `defaultTime` if `time` does not parse. */
export default function ClockPicker({ label, time, defaultTime, onPick, onClose }) {
  const [hours, minutes] = (parseClock(time) ?? defaultTime).split(':').map(Number);

  function selectTime(selection) {
    onClose();
    onPick([selection.hours, selection.minutes].map((part) => String(part).padStart(2, '0')).join(':'));
  }

  return <ClockDialog title={label} initialTime={{ hours, minutes }} onSelect={selectTime} onDismiss={onClose} />;
}
