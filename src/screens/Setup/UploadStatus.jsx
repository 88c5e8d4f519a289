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

const CHIPS = {
  none: { tone: 'neutral', icon: 'cellphone' },
  pending: { tone: 'info', icon: 'clock-outline' },
  sending: { tone: 'info', icon: 'cloud-upload-outline' },
  failed: { tone: 'danger', icon: 'alert-circle-outline' },
  done: { tone: 'success', icon: 'cloud-check-outline' },
};

function reasonOf({ needsRescan, refusal, uploads, hasAddress, error }, isOnline, t) {
  if (needsRescan) return t('sync.problem.unauthorized');
  if (refusal) return describeError(refusal, t);
  if (!uploads) return t('sync.unsent.paused');
  if (!hasAddress) return t('sync.problem.noAddress');
  if (!isOnline) return t('sync.upload.offline');
  return error && `${describeError(error, t)} ${t('sync.upload.willRetry')}`;
}

/** A signed report's upload chip, what holds it up, and the button that helps. Nothing for a report that stays here. */
export default function UploadStatus({ reportId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useOnline();
  const status = useUploadStatus(reportId);
  const send = useAction(({ sync }) => sync.send(reportId));

  if (!status || (status.uploadState === 'none' && !status.uploads)) return null;
  const state = status.uploadState === 'pending' && status.isSending ? 'sending' : status.uploadState;
  const isHeldUp = state === 'pending' || state === 'failed';
  const reason = isHeldUp && reasonOf(status, isOnline, t);
  const mustScan = isHeldUp && status.needsRescan;

  return (
    <View style={layout.row}>
      <View role="status" aria-label={t('sync.upload.label')} aria-live="polite" style={styles.state}>
        <Badge {...CHIPS[state]}>{t(`sync.upload.state.${state}`)}</Badge>
        {Boolean(reason) && <QuietText>{reason}</QuietText>}
      </View>
      {mustScan && (
        <Button kind="outlined" onPress={() => navigation.navigate('Scan')}>
          {t('sync.rescan.action')}
        </Button>
      )}
      {!mustScan && status.uploads && (
        <Button kind="outlined" loading={state === 'sending'} disabled={state === 'done'} onPress={send.run}>
          {t(state === 'failed' ? 'common.retry' : 'sync.upload.action')}
        </Button>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flex: 1, gap: spacing.xs },
});
