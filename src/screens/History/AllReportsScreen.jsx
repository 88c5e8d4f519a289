import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import EmptyState from '../../components/molecules/EmptyState.jsx';
import SearchableList from '../../components/organisms/SearchableList.jsx';
import useCompanySearch from '../../hooks/history/useCompanySearch.js';
import layout from '../../styles/layout.js';
import Screen from '../Screen.jsx';
import MonthHeading from './MonthHeading.jsx';
import ReportLink from './ReportLink.jsx';

export default function AllReportsScreen() {
  const { t } = useTranslation();
  const search = useCompanySearch('allReports', ({ history }, request) => history.reportsByMonth(request));
  const renderRow = (report, index) => (
    <View style={layout.stack}>
      {report.month.key !== search.rows[index - 1]?.month.key && <MonthHeading month={report.month} />}
      <ReportLink report={report} />
    </View>
  );
  return (
    <Screen title={t('history.title')} subtitle={search.company?.name} scroll={false}>
      <SearchableList
        search={search}
        label={t('history.search')}
        hint={t('history.searchHint')}
        renderRow={renderRow}
        empty={
          <EmptyState icon="file-document-outline" title={t('history.empty.title')} text={t('history.empty.text')} />
        }
      />
    </Screen>
  );
}
