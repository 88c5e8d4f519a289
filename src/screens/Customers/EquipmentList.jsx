import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/atoms/Button.jsx';
import Card from '../../components/atoms/Card.jsx';
import LinkRow from '../../components/molecules/LinkRow.jsx';
import LoadState from '../../components/molecules/LoadState.jsx';
import SectionHeading from '../../components/molecules/SectionHeading.jsx';
import useServiceQuery from '../../hooks/useServiceQuery.js';
import layout from '../../styles/layout.js';

const SHOWN_AT_FIRST = 3;
const SHOWN_A_TAP = 20;

export default function EquipmentList({ customer: { id, companyId } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const query = useServiceQuery(['equipment', id], ({ equipment }) => equipment.ofCustomer(id));
  if (query.error) return <LoadState query={query} />;
  if (!query.data?.length) return null;

  const detailOf = ({ model, serial, visits }) =>
    [model && (serial || t('customers.equipment.noSerial')), t('customers.equipment.visits', { count: visits })]
      .filter(Boolean)
      .join(' · ');

  return (
    <>
      <SectionHeading title={t('customers.equipment.title')} icon="cog-outline" style={layout.listHeading} />
      <Card>
        {query.data.slice(0, shown).map((machine) => (
          <LinkRow
            key={`${machine.model} ${machine.serial}`}
            icon={machine.serial ? 'barcode' : 'barcode-off'}
            title={machine.model || machine.serial}
            detail={detailOf(machine)}
            {...(machine.serial
              ? { onPress: () => navigation.navigate('Equipment', { companyId, serial: machine.serial }) }
              : { role: 'none', endIcon: null })}
          />
        ))}
        {query.data.length > shown && (
          <Button kind="text" onPress={() => setShown(shown + SHOWN_A_TAP)}>
            {t('customers.equipment.more')}
          </Button>
        )}
      </Card>
    </>
  );
}
