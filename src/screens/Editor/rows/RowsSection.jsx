import { LIMITS } from '@fieldslip/rules';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import Button from '../../../components/atoms/Button.jsx';
import QuietText from '../../../components/atoms/QuietText.jsx';
import { useForm, useFormSlice, useIsLocked } from '../../../hooks/editor/formContext.js';
import useRows from '../../../hooks/editor/useRows.js';
import FormSection from '../FormSection.jsx';

/** A list of the form, drawn by `Row`. A new row starts as `blankRow`, with the focus in its first field. */
export default function RowsSection({ list, icon, Row, blankRow, children }) {
  const { t } = useTranslation();
  const { anchors } = useForm();
  const rows = useRows(list);
  const ids = useFormSlice(useShallow(({ values }) => values[list].map(({ id }) => id)));
  const isLocked = useIsLocked();
  const [added, setAdded] = useState(null);

  useEffect(() => {
    if (added) anchors.focus(added.path);
  }, [added, anchors]);

  function add() {
    rows.add(blankRow);
    setAdded({ path: `${list}[${ids.length}].${Object.keys(blankRow)[0]}` });
  }

  const adding =
    ids.length < LIMITS.rows ? (
      <>
        {children}
        <Button kind="outlined" icon="plus" onPress={add}>
          {t(`editor.${list}.add`)}
        </Button>
      </>
    ) : (
      <QuietText>{t('validation.tooManyRows')}</QuietText>
    );

  return (
    <FormSection name={list} icon={icon} isEmpty={ids.length === 0}>
      {ids.map((id, index) => (
        <Row key={id} id={id} index={index} />
      ))}
      {!isLocked && adding}
    </FormSection>
  );
}
