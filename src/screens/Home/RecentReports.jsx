import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../components/atoms/Button.jsx';
import EmptyState from '../../components/molecules/EmptyState.jsx';
import LoadState from '../../components/molecules/LoadState.jsx';
import SectionHeading from '../../components/molecules/SectionHeading.jsx';
import useServiceQuery from '../../hooks/useServiceQuery.js';
import layout from '../../styles/layout.js';
import ReportLink from '../History/ReportLink.jsx';

const SHOWN = 5;

export default function RecentReports({ companyId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useServiceQuery(['recentReports', companyId], ({ history }) =>
    history.reports({ companyId, limit: SHOWN }),
  );
  const reports = query.data?.rows ?? [];

  return (
    <LoadState query={query}>
      {reports.length === 0 ? (
        <EmptyState icon="file-sign" title={t('home.noReports.title')} text={t('home.noReports.text')} />
      ) : (
        <>
          <SectionHeading icon="file-sign" title={t('home.recent')} style={layout.listHeading} />
          {reports.map((report) => (
            <ReportLink key={report.id} report={report} />
          ))}
          <Button kind="outlined" icon="text-box-search-outline" onPress={() => navigation.navigate('AllReports')}>
            {t('home.allReports')}
          </Button>
        </>
      )}
    </LoadState>
  );
}
