import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ErrorText from '../../../components/atoms/ErrorText.jsx';
import SuggestionList from '../../../components/molecules/SuggestionList.jsx';
import { spacing } from '../../../core/theme.js';
import { useErrorText } from '../../../hooks/editor/formContext.js';
import useRows from '../../../hooks/editor/useRows.js';
import { useSuggestions } from '../../../hooks/editor/useSuggestions.js';
import layout from '../../../styles/layout.js';
import FormField from '../FormField.jsx';
import WhileTyping from '../WhileTyping.jsx';
import CodeField from './CodeField.jsx';
import RowFrame from './RowFrame.jsx';

function PartSuggestions({ id, path }) {
  const { t } = useTranslation();
  const { change } = useRows('parts');
  const parts = useSuggestions(path, ({ suggestions }, ...asked) => suggestions.parts(...asked));
  return (
    <SuggestionList
      label={t('editor.suggestions')}
      icon="history"
      suggestions={parts.map(({ description, code }) => ({ title: description, detail: code }))}
      onPick={({ title, detail }) => change(id, { description: title, ...(detail && { code: detail }) })}
    />
  );
}

function PartRow({ id, index }) {
  const { t } = useTranslation();
  const field = (name) => ({ path: `parts[${index}].${name}`, label: t(`editor.parts.${name}`) });
  const [description, code, quantity] = ['description', 'code', 'quantity'].map(field);
  const quantityError = useErrorText(quantity.path);

  return (
    <RowFrame list="parts" id={id} index={index} lead={<FormField {...description} next={code.path} />}>
      <WhileTyping path={description.path}>
        <PartSuggestions id={id} path={description.path} />
      </WhileTyping>
      <View style={styles.pair}>
        <CodeField {...code} list="parts" rowId={id} next={quantity.path} style={layout.fill} />
        <FormField
          {...quantity}
          inputMode="decimal"
          selectTextOnFocus
          error={Boolean(quantityError)}
          style={styles.quantity}
        />
      </View>
      <ErrorText style={styles.error}>{quantityError}</ErrorText>
    </RowFrame>
  );
}

export default memo(PartRow);

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: spacing.sm },
  quantity: { width: 108 },
  error: { marginTop: -spacing.sm, textAlign: 'right' },
});
