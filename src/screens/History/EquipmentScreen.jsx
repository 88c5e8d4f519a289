import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/molecules/EmptyState.jsx';
import PagedList from '../../components/molecules/PagedList.jsx';
import usePagedQuery from '../../hooks/usePagedQuery.js';
import useServiceQuery from '../../hooks/useServiceQuery.js';
import Screen from '../Screen.jsx';
import MachineVisit from './MachineVisit.jsx';

export default function EquipmentScreen({ navigation, route }) {
  const { companyId, serial } = route.params;
  const { t } = useTranslation();
  const { data: model } = useServiceQuery(['model', companyId, serial], ({ suggestions }) =>
    suggestions.modelOf(companyId, serial),
  );
  const visits = usePagedQuery(['machineVisits', companyId, serial], ({ equipment }, cursor) =>
    equipment.visits({ companyId, serial, cursor }),
  );
  return (
    <Screen title={t('history.machine.title')} subtitle={[serial, model].filter(Boolean).join(' · ')} scroll={false}>
      <PagedList
        query={visits}
        renderRow={(report) => (
          <MachineVisit
            report={report}
            onPress={() => navigation.navigate('Report', { reportId: report.id }, { pop: true })}
          />
        )}
        empty={<EmptyState icon="history" title={t('history.machine.empty')} text={t('history.machine.emptyText')} />}
      />
    </Screen>
  );
}
