import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import Button from '../../components/atoms/Button.jsx';
import Icon from '../../components/atoms/Icon.jsx';
import IconButton from '../../components/atoms/IconButton.jsx';
import QuietText from '../../components/atoms/QuietText.jsx';
import FormikField from '../../components/molecules/FormikField.jsx';
import SectionCard from '../../components/molecules/SectionCard.jsx';
import { KEYBOARDS } from '../../core/keyboards.js';
import { withNewColleague } from '../../hooks/companies/useCompanyForm.js';
import layout from '../../styles/layout.js';

export default function ColleaguesSection({ getFieldProps }) {
  const { t } = useTranslation();
  const { values, errors, setValues, setFieldValue } = useFormikContext();
  const add = () =>
    !errors.newColleague && setValues({ ...values, colleagues: withNewColleague(values), newColleague: '' });
  const remove = (colleague) =>
    setFieldValue(
      'colleagues',
      values.colleagues.filter((other) => other !== colleague),
    );

  return (
    <SectionCard title={t('companies.colleagues.title')} icon="account-group-outline">
      <QuietText>{t('companies.colleagues.help')}</QuietText>
      {values.colleagues.length > 0 && (
        <View role="list">
          {values.colleagues.map((colleague) => (
            <View key={colleague.id ?? colleague.fullName} role="listitem" style={layout.row}>
              <Icon name="account-outline" size={22} />
              <Text variant="bodyLarge" style={layout.fill}>
                {colleague.fullName}
              </Text>
              <IconButton
                icon="close"
                label={t('companies.colleagues.remove', { name: colleague.fullName })}
                onPress={() => remove(colleague)}
              />
            </View>
          ))}
        </View>
      )}
      <FormikField
        {...getFieldProps('newColleague')}
        {...KEYBOARDS.name}
        submitBehavior="submit"
        onSubmitEditing={add}
      />
      <Button kind="outlined" icon="account-plus-outline" disabled={!values.newColleague.trim()} onPress={add}>
        {t('companies.colleagues.add')}
      </Button>
    </SectionCard>
  );
}
