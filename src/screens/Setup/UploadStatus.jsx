import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Badge from '../../components/atoms/Badge.jsx';
import Button from '../../components/atoms/Button.jsx';
import QuietText from '../../components/atoms/QuietText.jsx';
import { spacing } from '../../core/theme.js';
import describeError from '../../helpers/describeError.js';
import useUploadStatus from '../../hooks/sync/useUploadStatus.js';
import useAction from '../../hooks/useAction.js';
import useOnline from '../../hooks/useOnline.js';
import layout from '../../styles/layout.js';

// The footer does not scroll. Home shows a server's reason in full.
const MAX_REASON_LINES = 3;

const CHIPS = {
  none: { tone: 'neutral', icon: 'cellphone' },
  pending: { tone: 'info', icon: 'clock-outline' },
  sending: { tone: 'info', icon: 'cloud-upload-outline' },
  failed: { tone: 'danger', icon: 'alert-circle-outline' },
  done: { tone: 'success', icon: 'cloud-check-outline' },
};

function describeDelay({ needsRescan, refusal, uploads, hasAddress, error }, isOnline, t) {
  if (needsRescan) return t('sync.problem.unauthorized');
  if (refusal) return describeError(refusal, t);
  if (!uploads) return t('sync.unsent.paused');
  if (!hasAddress) return t('sync.problem.noAddress');
  if (!isOnline) return t('sync.upload.offline');
  return error && `${describeError(error, t)} ${t('sync.upload.willRetry')}`;
}

/** A signed report's upload chip, action button and error. Renders nothing if uploads are off and it was never queued. */
export default function UploadStatus({ reportId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useOnline();
  const status = useUploadStatus(reportId);
  const send = useAction(({ sync }) => sync.send(reportId));

  if (!status || (status.uploadState === 'none' && !status.uploads)) return null;
  const state = status.uploadState === 'pending' && status.isSending ? 'sending' : status.uploadState;
  const isUnsent = state === 'pending' || state === 'failed';
  const reason = isUnsent && describeDelay(status, isOnline, t);
  const needsRescan = isUnsent && status.needsRescan;

  return (
    <View style={styles.container}>
      <View style={[layout.wrap, styles.controls]}>
        <View role="status" aria-label={t('sync.upload.label')} aria-live="polite">
          <Badge {...CHIPS[state]}>{t(`sync.upload.state.${state}`)}</Badge>
        </View>
        {needsRescan && (
          <Button kind="outlined" onPress={() => navigation.navigate('Scan')}>
            {t('sync.rescan.action')}
          </Button>
        )}
        {!needsRescan && status.uploads && (
          <Button kind="outlined" loading={state === 'sending'} disabled={state === 'done'} onPress={send.run}>
            {t(state === 'failed' ? 'common.retry' : 'sync.upload.action')}
          </Button>
        )}
      </View>
      {Boolean(reason) && (
        <QuietText aria-live="polite" numberOfLines={MAX_REASON_LINES}>
          {reason}
        </QuietText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  controls: { alignItems: 'center', justifyContent: 'space-between' },
});
