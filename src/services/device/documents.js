import { getDocumentAsync } from 'expo-document-picker';

// Mail and messaging apps label a zip in any of these ways.
const ZIP_TYPES = ['application/zip', 'application/x-zip-compressed', 'application/octet-stream'];

export default {
  async pickArchives() {
    const { assets } = await getDocumentAsync({ type: ZIP_TYPES, multiple: true, base64: false });
    return (assets ?? []).map((asset) => asset.uri);
  },
};
