import { useImperativeHandle, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import Button from '../../components/atoms/Button.jsx';
import MeasuredView from '../../components/atoms/MeasuredView.jsx';
import ColorChoice from '../../components/molecules/ColorChoice.jsx';
import ConfirmDialog from '../../components/molecules/ConfirmDialog.jsx';
import InkCanvas from '../../components/molecules/InkCanvas.jsx';
import ToastHost from '../../components/organisms/ToastHost.jsx';
import { markColors } from '../../core/theme.js';
import scaleToFit from '../../helpers/scaleToFit.js';
import useMarks from '../../hooks/signing/useMarks.js';
import PhotoLayout from './PhotoLayout.jsx';
import StoredPhoto from './StoredPhoto.jsx';

// Relative to the photo's long edge: about 1 mm in the PDF.
const PEN_WIDTH_RATIO = 1 / 80;

/** Draws marks on `photo`. `ref` exposes `requestClose` for Android's back button, which only the modal receives. */
export default function PhotoMarker({ ref, draftId, photo, onSaved, onClose }) {
  const { t } = useTranslation();
  const { ink, save, busy } = useMarks(draftId, photo, onSaved);
  const [color, setColor] = useState(markColors.red);
  const [isConfirming, setIsConfirming] = useState(false);
  const penWidth = Math.max(photo.width, photo.height) * PEN_WIDTH_RATIO;
  const pen = useMemo(() => ({ color, width: penWidth }), [color, penWidth]);

  function requestClose() {
    if (busy) return;
    if (ink.isChanged) setIsConfirming(true);
    else onClose();
  }
  useImperativeHandle(ref, () => ({ requestClose }));

  const palette = Object.entries(markColors).map(([name, value]) => ({
    color: value,
    label: t(`signing.marks.colors.${name}`),
  }));

  function renderCanvas(availableSize) {
    const scale = scaleToFit(photo, availableSize);
    const size = { width: photo.width * scale, height: photo.height * scale };
    return (
      <View style={size}>
        <StoredPhoto path={photo.originalPath} />
        <InkCanvas
          size={size}
          scale={scale}
          strokes={ink.strokes}
          pen={pen}
          label={t('signing.marks.canvas')}
          onStroke={ink.add}
        />
      </View>
    );
  }

  return (
    <PhotoLayout
      title={t('signing.marks.title')}
      subtitle={t('signing.marks.hint')}
      actions={[
        { icon: 'undo', label: t('common.undo'), disabled: ink.isEmpty, onPress: ink.undo },
        { icon: 'eraser', label: t('signing.marks.clear'), disabled: ink.isEmpty, onPress: ink.clear },
      ]}
      tools={<ColorChoice label={t('signing.marks.color')} options={palette} value={color} onChange={setColor} />}
      buttons={
        <Button kind="main" icon="check" loading={busy} onPress={() => (ink.isChanged ? save() : onClose())}>
          {t('common.save')}
        </Button>
      }
      onClose={requestClose}
    >
      <MeasuredView style={styles.container}>{renderCanvas}</MeasuredView>
      <ConfirmDialog
        danger
        confirmLabel={t('common.unsaved.discard')}
        visible={isConfirming}
        title={t('common.unsaved.title')}
        text={t('common.unsaved.text')}
        cancelLabel={t('common.unsaved.stay')}
        onConfirm={onClose}
        onDismiss={() => setIsConfirming(false)}
      />
      <Portal>
        <ToastHost />
      </Portal>
    </PhotoLayout>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
