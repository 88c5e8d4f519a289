import { useTranslation } from 'react-i18next';
import Button from '../../components/atoms/Button.jsx';
import LoadState from '../../components/molecules/LoadState.jsx';
import PagedList from '../../components/molecules/PagedList.jsx';
import SectionHeading from '../../components/molecules/SectionHeading.jsx';
import useCustomer from '../../hooks/customers/useCustomer.js';
import useOpenDraft from '../../hooks/useOpenDraft.js';
import usePagedQuery from '../../hooks/usePagedQuery.js';
import layout from '../../styles/layout.js';
import Screen from '../Screen.jsx';
import CaseCard from './CaseCard.jsx';
import ContactCard from './ContactCard.jsx';
import EquipmentList from './EquipmentList.jsx';

export default function CustomerScreen({ navigation, route }) {
  const { customerId } = route.params;
  const { t } = useTranslation();
  const query = useCustomer(customerId);
  const cases = usePagedQuery(['cases', customerId], (services, cursor) =>
    services.cases.ofCustomer({ customerId, cursor }),
  );
  const newVisit = useOpenDraft((drafts) => drafts.start({ companyId: query.data.companyId, customerId }));

  const actions = query.data && [
    {
      icon: 'pencil-outline',
      label: t('customers.edit'),
      onPress: () => navigation.navigate('CustomerEdit', { customerId }),
    },
    {
      icon: 'trash-can-outline',
      label: t('customers.erase.title'),
      onPress: () => navigation.navigate('CustomerErase', { customerId }),
    },
  ];
  const footer = query.data && (
    <Button kind="main" icon="plus" loading={newVisit.busy} onPress={newVisit.run}>
      {t('customers.newVisit')}
    </Button>
  );
  const headerOf = (customer) => (
    <>
      <ContactCard customer={customer} />
      <EquipmentList customer={customer} />
      <SectionHeading title={t('customers.cases.title')} icon="folder-outline" style={layout.listHeading} />
    </>
  );

  return (
    <Screen title={t('customers.title')} actions={actions} footer={footer} scroll={false}>
      <LoadState query={query}>
        {(customer) => (
          <PagedList query={cases} header={headerOf(customer)} renderRow={(row) => <CaseCard serviceCase={row} />} />
        )}
      </LoadState>
    </Screen>
  );
}
