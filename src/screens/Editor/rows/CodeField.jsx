import { cleanText } from '@fieldslip/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import Notice from '../../../components/molecules/Notice.jsx';
import CodeScanner from '../../../components/organisms/CodeScanner.jsx';
import useCodedRow from '../../../hooks/editor/useCodedRow.js';
import useDevice from '../../../hooks/useDevice.js';
import PhotoModal from '../../Signing/PhotoModal.jsx';
import FormField from '../FormField.jsx';

/** A serial or a part's code, typed or scanned. */
export default function CodeField({ list, rowId, ...props }) {
  const { t } = useTranslation();
  const { links } = useDevice();
  const { fillName, takeScan } = useCodedRow(list, rowId);
  const [isScanning, setIsScanning] = useState(false);
  const label = t(`editor.${list}.scan`);
  const close = () => setIsScanning(false);

  function open() {
    Keyboard.dismiss();
    setIsScanning(true);
  }

  function take(scanned) {
    // A QR label can hold several lines, and the field has one.
    const text = cleanText(scanned).replace(/\s+/g, ' ');
    if (!text) return;
    close();
    takeScan(text);
  }

  return (
    <>
      <FormField
        autoCapitalize="characters"
        autoCorrect={false}
        action={{ icon: 'barcode-scan', label, onPress: open }}
        onBlur={fillName}
        {...props}
      />
      {isScanning && (
        <PhotoModal title={label} onClose={close}>
          <CodeScanner
            kinds="any"
            hint={<Notice icon="barcode-scan">{t('editor.scan.hint')}</Notice>}
            deniedAction={{ label: t('editor.scan.typeInstead'), onPress: close }}
            onOpenSettings={links.openSettings}
            onScan={take}
          />
        </PhotoModal>
      )}
    </>
  );
}
