import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../components/atoms/Button.jsx';
import Notice from '../../components/molecules/Notice.jsx';
import CodeScanner from '../../components/organisms/CodeScanner.jsx';
import describeError from '../../helpers/describeError.js';
import useSetupCode from '../../hooks/sync/useSetupCode.js';
import useAction from '../../hooks/useAction.js';
import Screen from '../Screen.jsx';
import CodePreview from './CodePreview.jsx';

export default function ScanScreen({ navigation }) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const { preview, error, readScannedText, readGalleryImage, closePreview } = useSetupCode();
  const openSettings = useAction(({ device }) => device.links.openSettings());

  if (preview) return <CodePreview preview={preview} onBack={closePreview} />;

  const footer = (
    <>
      {error && <Notice tone="danger">{describeError(error, t)}</Notice>}
      <Button kind="outlined" icon="image-outline" onPress={readGalleryImage}>
        {t('sync.scan.gallery')}
      </Button>
    </>
  );
  return (
    <Screen title={t('companies.scan')} scroll={false} footer={footer}>
      {isFocused && (
        <CodeScanner
          kinds="qr"
          onScan={readScannedText}
          onOpenSettings={openSettings.run}
          deniedAction={{ label: t('sync.scan.manual'), onPress: () => navigation.replace('Company') }}
          hint={<Notice icon="qrcode-scan">{t('sync.scan.hint')}</Notice>}
        />
      )}
    </Screen>
  );
}
