import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Notice from '../../components/molecules/Notice.jsx';

/** Shows state that the frozen PDF cannot: a later correction, or a duplicate number. */
export default function ReportNotices({ report: { number, isReplaced, replacedBy, hasClash } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openLatest = replacedBy && {
    label: t('report.open', { number: replacedBy.number }),
    onPress: () => navigation.navigate('Report', { reportId: replacedBy.id }, { pop: true }),
  };

  return (
    <>
      {isReplaced && (
        <Notice tone="warning" icon="file-replace-outline" action={openLatest}>
          {replacedBy ? t('report.replacedBy', { number: replacedBy.number }) : t('report.replaced')}
        </Notice>
      )}
      {hasClash && <Notice tone="warning">{t('report.clash', { number })}</Notice>}
    </>
  );
}
