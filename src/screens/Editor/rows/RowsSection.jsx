import { LIMITS } from '@fieldslip/rules';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import Button from '../../../components/atoms/Button.jsx';
import QuietText from '../../../components/atoms/QuietText.jsx';
import { useForm, useFormSlice, useIsLocked } from '../../../hooks/editor/formContext.js';
import useExpandedRows from '../../../hooks/editor/useExpandedRows.js';
import useRows from '../../../hooks/editor/useRows.js';
import FormSection from '../FormSection.jsx';
import CollapsibleRow from './CollapsibleRow.jsx';

// Earlier rows are mounted on request. They lengthen both the scroll to the signatures and each layout pass.
const VISIBLE_ROW_COUNT = 8;

/** A list of the form, rendered by `Row`. A new row starts as `blankRow`, with the focus in its first field. */
export default function RowsSection({ list, icon, Row, getSummary, blankRow, children }) {
  const { t } = useTranslation();
  const { anchors } = useForm();
  const rows = useRows(list);
  const ids = useFormSlice(useShallow(({ values }) => values[list].map(({ id }) => id)));
  const { expandedIds, expandRows } = useExpandedRows(list, ids);
  const isLocked = useIsLocked();
  const [added, setAdded] = useState(null);
  const [isShowingAll, setIsShowingAll] = useState(false);
  const isRowVisible = (id, index) =>
    isShowingAll || index >= ids.length - VISIBLE_ROW_COUNT || expandedIds.includes(id);

  useEffect(() => {
    if (added) anchors.focus(added.path);
  }, [added, anchors]);

  function addRow() {
    rows.add(blankRow);
    setAdded({ path: `${list}[${ids.length}].${Object.keys(blankRow)[0]}` });
  }

  const addControls =
    ids.length < LIMITS.rows ? (
      <>
        {children}
        <Button kind="outlined" icon="plus" onPress={addRow}>
          {t(`editor.${list}.add`)}
        </Button>
      </>
    ) : (
      <QuietText>{t('validation.tooManyRows')}</QuietText>
    );

  return (
    <FormSection name={list} icon={icon} isEmpty={ids.length === 0}>
      {!ids.every(isRowVisible) && (
        <Button kind="text" icon="unfold-more-horizontal" onPress={() => setIsShowingAll(true)}>
          {t('editor.showAllRows', { total: ids.length })}
        </Button>
      )}
      {ids.map(
        (id, index) =>
          isRowVisible(id, index) && (
            <CollapsibleRow
              key={id}
              list={list}
              id={id}
              index={index}
              Row={Row}
              getSummary={getSummary}
              isExpanded={expandedIds.includes(id)}
              expandRows={expandRows}
            />
          ),
      )}
      {!isLocked && addControls}
    </FormSection>
  );
}
