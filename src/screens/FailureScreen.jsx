import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '../components/atoms/Button.jsx';
import ActionBar from '../components/molecules/ActionBar.jsx';
import EmptyState from '../components/molecules/EmptyState.jsx';
import Notice from '../components/molecules/Notice.jsx';
import TopBar from '../components/organisms/TopBar.jsx';
import describeError from '../helpers/describeError.js';
import layout from '../styles/layout.js';

/** Shown in place of the app when it fails at the `stage` 'start' or 'render'. It needs no service and no navigator. */
export default function FailureScreen({ stage, error, onRetry }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[layout.fill, { backgroundColor: colors.background }]}>
      <TopBar title={t('common.appName')} />
      <ScrollView contentContainerStyle={layout.page}>
        <EmptyState
          tone="danger"
          icon="alert-circle-outline"
          title={t(`common.failure.${stage}.title`)}
          text={t(`common.failure.${stage}.text`)}
        >
          <Notice tone="neutral">{describeError(error, t, String(error?.message ?? error))}</Notice>
        </EmptyState>
      </ScrollView>
      <ActionBar bottomInset={bottom}>
        <Button kind="main" icon="refresh" onPress={() => onRetry()}>
          {t(`common.failure.${stage}.action`)}
        </Button>
      </ActionBar>
    </View>
  );
}
