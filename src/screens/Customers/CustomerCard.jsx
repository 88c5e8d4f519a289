import { formatDay } from '@fieldslip/rules';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import StripeCard from '../../components/molecules/StripeCard.jsx';

function CustomerCard({ customer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name, address, vatNumber, cases, openCases, lastVisitAt } = customer;
  const label =
    openCases > 0 ? t('customers.openCount', { count: openCases }) : t('customers.caseCount', { count: cases });
  return (
    <StripeCard
      tone={openCases > 0 ? 'warning' : 'neutral'}
      title={name}
      lines={[address, vatNumber && t('customers.vat', { vatNumber })]}
      badge={{ label }}
      date={lastVisitAt && formatDay(lastVisitAt)}
      onPress={() => navigation.navigate('Customer', { customerId: id })}
    />
  );
}

export default memo(CustomerCard);
