import FormSection from '../FormSection.jsx';
import MomentField from './MomentField.jsx';
import VisitTotal from './VisitTotal.jsx';

export default function TimesSection() {
  return (
    <FormSection name="times" icon="clock-outline">
      <MomentField name="arrival" next="departure.time" />
      <MomentField name="departure" />
      <VisitTotal />
    </FormSection>
  );
}
