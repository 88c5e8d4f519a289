import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../core/theme.js';
import { cropOf, WHOLE_PICTURE } from '../../helpers/cropFrame.js';
import layout from '../../styles/layout.js';
import Button from '../atoms/Button.jsx';
import ActionBar from '../molecules/ActionBar.jsx';
import FullScreenModal from '../molecules/FullScreenModal.jsx';
import CropArea from './CropArea.jsx';
import ToastHost from './ToastHost.jsx';
import TopBar from './TopBar.jsx';

/** An in-app cropper, because the iOS image picker crops only to a square. */
export default function LogoCropper({ picture, busy, onCrop, onClose }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { bottom, left, right } = useSafeAreaInsets();
  const [frame, setFrame] = useState(WHOLE_PICTURE);
  const title = t('companies.crop.title');

  return (
    <FullScreenModal label={title} backgroundColor={colors.stage} onRequestClose={onClose}>
      <TopBar
        title={title}
        onClose={onClose}
        actions={[{ icon: 'restore', label: t('companies.crop.reset'), onPress: () => setFrame(WHOLE_PICTURE) }]}
      />
      <View style={[layout.fill, { paddingLeft: left, paddingRight: right }]}>
        <CropArea picture={picture} label={t('companies.crop.picture')} frame={frame} onChange={setFrame} />
        <Text variant="bodyLarge" style={[styles.hint, { color: colors.onStage }]}>
          {t('companies.crop.hint')}
        </Text>
      </View>
      <ActionBar bottomInset={bottom}>
        <Button kind="main" icon="check" loading={busy} onPress={() => onCrop(cropOf(frame, picture))}>
          {t('companies.crop.use')}
        </Button>
      </ActionBar>
      <ToastHost />
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  hint: { padding: spacing.lg, textAlign: 'center' },
});
