import EquipmentRow from './EquipmentRow.jsx';
import KnownEquipment from './KnownEquipment.jsx';
import RowsSection from './RowsSection.jsx';

const getSummary = ({ model, serial }) => ({ title: model, detail: serial });

export default function EquipmentSection() {
  return (
    <RowsSection
      list="equipment"
      icon="engine-outline"
      Row={EquipmentRow}
      getSummary={getSummary}
      blankRow={{ model: '', serial: '' }}
    >
      <KnownEquipment />
    </RowsSection>
  );
}
