import { Image, StyleSheet } from 'react-native';
import useFileUri from '../../hooks/useFileUri.js';

/** A photo from the app's store, shown whole in its parent. Without a `label` it is only a backdrop. */
export default function StoredPhoto({ path, label }) {
  const uri = useFileUri(path);
  if (!uri) return null;
  return (
    <Image
      source={{ uri }}
      accessible={Boolean(label)}
      aria-label={label}
      resizeMode="contain"
      style={StyleSheet.absoluteFill}
    />
  );
}
