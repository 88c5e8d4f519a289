import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import Button from '../../components/atoms/Button.jsx';
import layout from '../../styles/layout.js';
import CaptionField from './CaptionField.jsx';
import PhotoLayout from './PhotoLayout.jsx';
import PhotoPager from './PhotoPager.jsx';

/** Shows `photos[index]` with its caption and, unless `readOnly`, its editing controls. */
export default function PhotoDetails({
  photos,
  index,
  readOnly,
  onIndexChange,
  onCaptionChange,
  onMove,
  onMark,
  onRemove,
  onClose,
}) {
  const { t } = useTranslation();
  const { id, caption } = photos[index];
  const title = t('signing.photo.title', { position: index + 1, total: photos.length });
  const pager = <PhotoPager photos={photos} index={index} label={caption || title} onIndexChange={onIndexChange} />;

  if (readOnly) {
    return (
      <PhotoLayout title={title} tools={caption && <Text variant="bodyLarge">{caption}</Text>} onClose={onClose}>
        {pager}
      </PhotoLayout>
    );
  }

  const tools = (
    <>
      <CaptionField key={id} initialCaption={caption} onChange={onCaptionChange} />
      {photos.length > 1 && (
        <View style={layout.row}>
          <Button kind="text" disabled={index === 0} onPress={() => onMove(index - 1)} style={layout.fill}>
            {t('signing.photo.moveEarlier')}
          </Button>
          <Button
            kind="text"
            disabled={index === photos.length - 1}
            onPress={() => onMove(index + 1)}
            style={layout.fill}
          >
            {t('signing.photo.moveLater')}
          </Button>
        </View>
      )}
    </>
  );
  const buttons = (
    <View style={layout.wrap}>
      <Button kind="outlined" icon="draw" onPress={onMark} style={styles.button}>
        {t('signing.photo.mark')}
      </Button>
      <Button kind="main" onPress={onClose} style={styles.button}>
        {t('common.done')}
      </Button>
    </View>
  );
  const removeAction = { icon: 'trash-can-outline', label: t('signing.photo.remove'), onPress: onRemove };

  return (
    <PhotoLayout title={title} actions={[removeAction]} tools={tools} buttons={buttons} onClose={onClose}>
      {pager}
    </PhotoLayout>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: '45%' },
});
