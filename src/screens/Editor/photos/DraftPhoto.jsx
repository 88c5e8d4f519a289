import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import PhotoTile from '../../../components/organisms/PhotoTile.jsx';
import { useAnchor, useErrorText, useIsLocked } from '../../../hooks/editor/formContext.js';
import useRows from '../../../hooks/editor/useRows.js';
import useFileUri from '../../../hooks/useFileUri.js';

function DraftPhoto({ photo, index, onOpen }) {
  const { t } = useTranslation();
  const { remove } = useRows('photos');
  const isLocked = useIsLocked();
  const captionPath = `photos[${index}].caption`;
  const getLabel = (key) => t(`editor.photos.${key}`, { position: index + 1 });

  function openPhoto() {
    Keyboard.dismiss();
    onOpen(index);
  }

  return (
    <View ref={useAnchor(captionPath)} collapsable={false} style={styles.cell}>
      <PhotoTile
        uri={useFileUri(photo.printPath)}
        label={getLabel('open')}
        caption={photo.caption}
        error={useErrorText(captionPath)}
        removeLabel={getLabel('remove')}
        onOpen={openPhoto}
        onRemove={isLocked ? undefined : () => remove(photo.id)}
      />
    </View>
  );
}

export default memo(DraftPhoto);

const styles = StyleSheet.create({
  cell: { width: '48.4%', maxWidth: 212 },
});
