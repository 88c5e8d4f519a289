import PartRow from './PartRow.jsx';
import RowsSection from './RowsSection.jsx';

const getSummary = ({ description, code, quantity }) => ({ title: description, detail: code, quantity });

export default function PartsSection() {
  return (
    <RowsSection
      list="parts"
      icon="nut"
      Row={PartRow}
      getSummary={getSummary}
      blankRow={{ description: '', code: '', quantity: '1' }}
    />
  );
}
