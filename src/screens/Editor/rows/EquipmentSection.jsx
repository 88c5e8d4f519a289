import EquipmentRow from './EquipmentRow.jsx';
import KnownEquipment from './KnownEquipment.jsx';
import RowsSection from './RowsSection.jsx';

export default function EquipmentSection() {
  return (
    <RowsSection list="equipment" icon="engine-outline" Row={EquipmentRow} blankRow={{ model: '', serial: '' }}>
      <KnownEquipment />
    </RowsSection>
  );
}
