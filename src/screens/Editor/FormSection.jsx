import { useTranslation } from 'react-i18next';
import ErrorText from '../../components/atoms/ErrorText.jsx';
import SectionCard from '../../components/molecules/SectionCard.jsx';
import { useAnchor, useErrorText, useIsLocked } from '../../hooks/editor/formContext.js';

/** A card of the form. Once the form is locked, one that `isEmpty` is left out, as on the printed report. */
export default function FormSection({ name, isEmpty = false, children, ...props }) {
  const { t } = useTranslation();
  const anchor = useAnchor(name);
  const error = useErrorText(name);
  const title = t(`editor.${name}.title`);
  if (useIsLocked() && isEmpty) return null;
  return (
    <SectionCard ref={anchor} role="group" aria-label={title} title={title} {...props}>
      <ErrorText>{error}</ErrorText>
      {children}
    </SectionCard>
  );
}
