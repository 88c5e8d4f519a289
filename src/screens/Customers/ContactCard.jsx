import { parsePhoneNumbers } from '@fieldslip/rules';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import Button from '../../components/atoms/Button.jsx';
import Icon from '../../components/atoms/Icon.jsx';
import SectionCard from '../../components/molecules/SectionCard.jsx';
import useCall from '../../hooks/useCall.js';
import layout from '../../styles/layout.js';

export default function ContactCard({ customer: { name, vatNumber, address, phone, email } }) {
  const { t } = useTranslation();
  const callPhone = useCall();
  const lines = [
    ['card-account-details-outline', vatNumber && t('customers.vat', { vatNumber })],
    ['map-marker-outline', address],
    ['email-outline', email],
  ].filter(([, text]) => text);

  return (
    <SectionCard>
      <Text role="heading" aria-level={2} variant="titleLarge">
        {name}
      </Text>
      {lines.map(([icon, text]) => (
        <View key={icon} style={layout.row}>
          <Icon name={icon} size={20} />
          <Text selectable variant="bodyLarge" style={layout.fill}>
            {text}
          </Text>
        </View>
      ))}
      {parsePhoneNumbers(phone).map(({ number, label }, index) => (
        <Button key={index} kind="outlined" icon="phone-outline" onPress={() => callPhone(number)}>
          {t('customers.call', { phone: label })}
        </Button>
      ))}
    </SectionCard>
  );
}
