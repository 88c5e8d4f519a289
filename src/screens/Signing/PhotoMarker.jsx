import { useMemo, useState } from 'react';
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
import PhotoModal from './PhotoModal.jsx';
import StoredPhoto from './StoredPhoto.jsx';

// Of the photo's long edge: about a millimetre in the PDF.
const PEN_SHARE = 1 / 80;

export default function PhotoMarker({ draftId, photo, onSaved, onClose }) {
  const { t } = useTranslation();
  const { ink, save, busy } = useMarks(draftId, photo, onSaved);
  const [color, setColor] = useState(markColors.red);
  const [isAsking, setIsAsking] = useState(false);
  const penWidth = Math.max(photo.width, photo.height) * PEN_SHARE;
  const pen = useMemo(() => ({ color, width: penWidth }), [color, penWidth]);

  const palette = Object.entries(markColors).map(([name, value]) => ({
    color: value,
    label: t(`signing.marks.colors.${name}`),
  }));

  function renderSheet(stage) {
    const scale = scaleToFit(photo, stage);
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
    <PhotoModal
      title={t('signing.marks.title')}
      subtitle={t('signing.marks.hint')}
      actions={[
        { icon: 'undo', label: t('common.undo'), disabled: ink.isEmpty, onPress: ink.undo },
        { icon: 'eraser', label: t('signing.marks.clear'), disabled: ink.isEmpty, onPress: ink.clear },
      ]}
      footer={
        <>
          <ColorChoice label={t('signing.marks.color')} options={palette} value={color} onChange={setColor} />
          <Button kind="main" icon="check" loading={busy} onPress={() => (ink.isChanged ? save() : onClose())}>
            {t('common.save')}
          </Button>
        </>
      }
      onClose={() => (ink.isChanged ? setIsAsking(true) : onClose())}
    >
      <MeasuredView style={styles.stage}>{renderSheet}</MeasuredView>
      <ConfirmDialog
        danger
        confirmLabel={t('common.unsaved.discard')}
        visible={isAsking}
        title={t('common.unsaved.title')}
        onConfirm={onClose}
        onDismiss={() => setIsAsking(false)}
      />
      <Portal>
        <ToastHost />
      </Portal>
    </PhotoModal>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
