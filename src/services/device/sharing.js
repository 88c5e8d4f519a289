import { shareAsync } from 'expo-sharing';
import { resolveUri } from './files.js';

export default {
  /** Resolves when the share sheet closes, even if it was cancelled. The recipient sees the base name of `path`. */
  share: async (path, { mimeType, title }) => shareAsync(resolveUri(path), { mimeType, dialogTitle: title }),
};
