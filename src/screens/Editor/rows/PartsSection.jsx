import PartRow from './PartRow.jsx';
import RowsSection from './RowsSection.jsx';

export default function PartsSection() {
  return <RowsSection list="parts" icon="nut" Row={PartRow} blankRow={{ description: '', code: '', quantity: '1' }} />;
}
