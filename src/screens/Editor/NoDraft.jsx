import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../components/atoms/Button.jsx';
import EmptyState from '../../components/molecules/EmptyState.jsx';
import LoadState from '../../components/molecules/LoadState.jsx';
import Screen from '../Screen.jsx';

/** The editor while its draft loads, or when there is none any more. */
export default function NoDraft({ query = {} }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('editor.title')}>
      <LoadState query={query}>
        <EmptyState icon="file-remove-outline" title={t('editor.gone')} text={t('errors.draftGone')}>
          <Button kind="outlined" onPress={() => navigation.goBack()}>
            {t('common.close')}
          </Button>
        </EmptyState>
      </LoadState>
    </Screen>
  );
}
