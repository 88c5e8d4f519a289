import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

// Mail and messaging apps label a zip in any of these ways.
const ZIP_TYPES = ['application/zip', 'application/x-zip-compressed', 'application/octet-stream'];

async function copyToCache(contentUri) {
  const directory = new Directory(Paths.cache, 'DocumentPicker');
  directory.create({ idempotent: true });
  const destination = new File(directory, `${randomUUID()}.zip`);
  await new File(contentUri).copy(destination);
  return destination.uri;
}

export default {
  async pickArchives() {
    // Android's picker copies on the main thread, which a large archive would block. `File.copy` uses an I/O thread.
    const copyToCacheDirectory = Platform.OS !== 'android';
    const { assets } = await getDocumentAsync({ type: ZIP_TYPES, multiple: true, copyToCacheDirectory, base64: false });
    const uris = (assets ?? []).map((asset) => asset.uri);
    return copyToCacheDirectory ? uris : Promise.all(uris.map(copyToCache));
  },
};
