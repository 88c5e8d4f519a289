import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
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

// In dp at font scale 1. With larger text, the quantity wraps to its own line.
const CODE_MIN_WIDTH = 140;
const QUANTITY_WIDTH = 108;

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
  const { fontScale } = useWindowDimensions();
  const getFieldProps = (name) => ({ path: `parts[${index}].${name}`, label: t(`editor.parts.${name}`) });
  const [description, code, quantity] = ['description', 'code', 'quantity'].map(getFieldProps);
  const quantityError = useErrorText(quantity.path);

  return (
    <RowFrame list="parts" id={id} index={index} firstField={<FormField {...description} next={code.path} />}>
      <WhileTyping path={description.path}>
        <PartSuggestions id={id} path={description.path} />
      </WhileTyping>
      <View style={layout.wrap}>
        <CodeField
          {...code}
          list="parts"
          rowId={id}
          next={quantity.path}
          style={{ flexGrow: 1, flexBasis: CODE_MIN_WIDTH * fontScale }}
        />
        <FormField
          {...quantity}
          inputMode="decimal"
          selectTextOnFocus
          hideErrorText
          style={{ width: QUANTITY_WIDTH * fontScale }}
        />
      </View>
      <ErrorText style={styles.error}>{quantityError}</ErrorText>
    </RowFrame>
  );
}

export default memo(PartRow);

const styles = StyleSheet.create({
  error: { marginTop: -spacing.sm, textAlign: 'right' },
});
