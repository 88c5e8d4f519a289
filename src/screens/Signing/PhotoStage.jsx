import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import IconButton from '../../components/atoms/IconButton.jsx';
import MeasuredView from '../../components/atoms/MeasuredView.jsx';
import ZoomView from '../../components/molecules/ZoomView.jsx';
import { spacing } from '../../core/theme.js';
import StoredPhoto from './StoredPhoto.jsx';

/** One photo to look at closely, with the ways to its neighbours. `onStep` gets 1 or -1. */
export default function PhotoStage({ photo, label, hasPrevious, hasNext, onStep }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const arrow = { color: colors.onStage, containerColor: colors.backdrop };
  return (
    <View style={styles.stage}>
      <MeasuredView style={StyleSheet.absoluteFill}>
        {(size) => (
          <ZoomView key={photo.id} size={size} onSwipe={onStep}>
            <StoredPhoto path={photo.path} label={label} />
          </ZoomView>
        )}
      </MeasuredView>
      {hasPrevious && (
        <IconButton {...arrow} icon="chevron-left" label={t('signing.photo.previous')} onPress={() => onStep(-1)} />
      )}
      {hasNext && (
        <View style={styles.next}>
          <IconButton {...arrow} icon="chevron-right" label={t('signing.photo.next')} onPress={() => onStep(1)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.sm, overflow: 'hidden' },
  next: { marginLeft: 'auto' },
});
