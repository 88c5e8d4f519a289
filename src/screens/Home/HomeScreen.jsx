import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import { useTheme } from 'react-native-paper';
import Button from '../../components/atoms/Button.jsx';
import SlipPicture from '../../components/atoms/SlipPicture.jsx';
import EmptyState from '../../components/molecules/EmptyState.jsx';
import LoadState from '../../components/molecules/LoadState.jsx';
import useRefresh from '../../hooks/sync/useRefresh.js';
import useActiveCompany from '../../hooks/useActiveCompany.js';
import useOpenDraft from '../../hooks/useOpenDraft.js';
import { BackupHint, RestoreAgainNotice } from '../Backup/index.js';
import { AddCompanyButtons } from '../Companies/index.js';
import Screen from '../Screen.jsx';
import { TaskList, UnsentNotice } from '../Setup/index.js';
import CompanySwitcher from './CompanySwitcher.jsx';
import Drafts from './Drafts.jsx';
import RecentReports from './RecentReports.jsx';

export default function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { refresh, refreshing } = useRefresh();
  const { company, companies, select, ...query } = useActiveCompany();
  const newReport = useOpenDraft((drafts) => drafts.start({ companyId: company.id }));

  const actions = [
    company && { icon: 'magnify', label: t('history.search'), onPress: () => navigation.navigate('AllReports') },
    { icon: 'cog-outline', label: t('settings.title'), onPress: () => navigation.navigate('Settings') },
  ];

  const footer = company ? (
    <Button kind="main" icon="plus" onPress={newReport.run}>
      {t('home.newReport')}
    </Button>
  ) : (
    <AddCompanyButtons />
  );

  const refreshControl = (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );

  return (
    <Screen
      title={t('common.appName')}
      actions={actions}
      footer={!query.loading && !query.error && footer}
      scrollProps={{ refreshControl }}
    >
      <LoadState query={query}>
        <RestoreAgainNotice onRestore={() => navigation.navigate('Backup')} />
        {company ? (
          <>
            <CompanySwitcher company={company} companies={companies} onSelect={select} />
            <UnsentNotice companyId={company.id} />
            <TaskList companyId={company.id} />
            <Drafts companyId={company.id} />
            <BackupHint />
            <RecentReports companyId={company.id} />
          </>
        ) : (
          <EmptyState picture={<SlipPicture />} title={t('home.empty.title')} text={t('home.empty.text')}>
            <Button kind="text" onPress={() => navigation.navigate('Backup')}>
              {t('home.empty.restore')}
            </Button>
          </EmptyState>
        )}
      </LoadState>
    </Screen>
  );
}
