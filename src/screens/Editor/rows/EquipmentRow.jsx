import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../../components/atoms/Button.jsx';
import SuggestionList from '../../../components/molecules/SuggestionList.jsx';
import { spacing } from '../../../core/theme.js';
import { useForm } from '../../../hooks/editor/formContext.js';
import useRows from '../../../hooks/editor/useRows.js';
import { useHasHistory, useSuggestions } from '../../../hooks/editor/useSuggestions.js';
import FormField from '../FormField.jsx';
import WhileTyping from '../WhileTyping.jsx';
import CodeField from './CodeField.jsx';
import RowFrame from './RowFrame.jsx';

function ModelSuggestions({ id, path }) {
  const { t } = useTranslation();
  const { change } = useRows('equipment');
  const models = useSuggestions(path, ({ suggestions }, ...asked) => suggestions.models(...asked));
  return (
    <SuggestionList
      label={t('editor.suggestions')}
      icon="history"
      suggestions={models.map((title) => ({ title }))}
      onPick={({ title }) => change(id, { model: title })}
    />
  );
}

function HistoryLink({ id }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { companyId } = useForm();
  const { find } = useRows('equipment');
  if (!useHasHistory(id)) return null;
  const open = () => navigation.navigate('Equipment', { companyId, serial: find(id).serial.trim() });
  return (
    <Button kind="text" icon="history" onPress={open} style={styles.link}>
      {t('editor.equipment.history')}
    </Button>
  );
}

function EquipmentRow({ id, index }) {
  const { t } = useTranslation();
  const getFieldProps = (name) => ({ path: `equipment[${index}].${name}`, label: t(`editor.equipment.${name}`) });
  const [model, serial] = ['model', 'serial'].map(getFieldProps);

  return (
    <RowFrame
      list="equipment"
      id={id}
      index={index}
      firstField={<FormField {...model} autoCorrect={false} next={serial.path} />}
    >
      <WhileTyping path={model.path}>
        <ModelSuggestions id={id} path={model.path} />
      </WhileTyping>
      <CodeField {...serial} list="equipment" rowId={id} />
      <HistoryLink id={id} />
    </RowFrame>
  );
}

export default memo(EquipmentRow);

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', marginVertical: -spacing.sm, marginLeft: -spacing.sm },
});
