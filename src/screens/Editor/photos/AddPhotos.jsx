import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/atoms/Button.jsx';
import Notice from '../../../components/molecules/Notice.jsx';
import describeError from '../../../helpers/describeError.js';
import usePhotoPicker from '../../../hooks/editor/usePhotoPicker.js';
import useDevice from '../../../hooks/useDevice.js';
import layout from '../../../styles/layout.js';

const SOURCE_ICONS = { camera: 'camera-plus-outline', gallery: 'image-multiple-outline' };

export default function AddPhotos({ isFull }) {
  const { t } = useTranslation();
  const { links } = useDevice();
  const { pick, source: busySource, error } = usePhotoPicker();
  const isDenied = error?.code === 'errors.cameraDenied';

  return (
    <>
      {error && (
        <Notice
          tone="danger"
          action={isDenied && { label: t('editor.photos.openSettings'), onPress: links.openSettings }}
        >
          {describeError(error, t)}
        </Notice>
      )}
      <View style={layout.wrap}>
        {Object.entries(SOURCE_ICONS).map(([source, icon]) => (
          <Button
            key={source}
            kind="outlined"
            icon={icon}
            disabled={isFull}
            loading={source === busySource}
            onPress={() => pick(source)}
            style={styles.button}
          >
            {t(`editor.photos.${source}`)}
          </Button>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: '48%' },
});
