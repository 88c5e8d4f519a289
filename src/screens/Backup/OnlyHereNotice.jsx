import { useTranslation } from 'react-i18next';
import Notice from '../../components/molecules/Notice.jsx';

export default function OnlyHereNotice({ facts: { reports, onlyHere }, ...props }) {
  const { t } = useTranslation();
  if (onlyHere > 0) return <Notice tone="warning" title={t('backup.onlyHere', { count: onlyHere })} {...props} />;
  return reports > 0 && <Notice tone="success">{t('backup.allHaveCopies')}</Notice>;
}
