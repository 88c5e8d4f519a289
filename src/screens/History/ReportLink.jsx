import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import ReportCard from '../../components/organisms/ReportCard.jsx';

/** A report's card, which opens a draft in the editor and a signed report in its preview. */
function ReportLink({ report, ...props }) {
  const navigation = useNavigation();
  const open = () =>
    report.status === 'draft'
      ? navigation.navigate('Editor', { draftId: report.id }, { pop: true })
      : navigation.navigate('Report', { reportId: report.id }, { pop: true });
  return <ReportCard report={report} onPress={open} {...props} />;
}

export default memo(ReportLink);
