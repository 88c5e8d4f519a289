import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import IconButton from '../../components/atoms/IconButton.jsx';
import MeasuredView from '../../components/atoms/MeasuredView.jsx';
import ZoomView from '../../components/molecules/ZoomView.jsx';
import { spacing } from '../../core/theme.js';
import StoredPhoto from './StoredPhoto.jsx';

/** Shows `photos[index]` with zoom. A swipe or an arrow button calls `onIndexChange`. */
export default function PhotoPager({ photos, index, label, onIndexChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { id, path } = photos[index];
  const arrowColors = { color: colors.onStage, containerColor: colors.backdrop };
  const hasPhotoAt = (offset) => Boolean(photos[index + offset]);

  function showPhoto(offset) {
    if (hasPhotoAt(offset)) onIndexChange(index + offset);
  }

  return (
    <View style={styles.pager}>
      <MeasuredView style={StyleSheet.absoluteFill}>
        {(size) => (
          <ZoomView key={id} size={size} onSwipe={showPhoto}>
            <StoredPhoto path={path} label={label} />
          </ZoomView>
        )}
      </MeasuredView>
      {hasPhotoAt(-1) && (
        <IconButton
          {...arrowColors}
          icon="chevron-left"
          label={t('signing.photo.previous')}
          onPress={() => showPhoto(-1)}
        />
      )}
      {hasPhotoAt(1) && (
        <View style={styles.next}>
          <IconButton
            {...arrowColors}
            icon="chevron-right"
            label={t('signing.photo.next')}
            onPress={() => showPhoto(1)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.sm, overflow: 'hidden' },
  next: { marginLeft: 'auto' },
});
