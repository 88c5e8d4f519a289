import { scanFromURLAsync } from 'expo-camera';
import AppError from '../../helpers/AppError.js';

export default {
  /** The texts of the QR codes in a picture. On Android `data` is only a display text, and `raw` is the content. */
  async readFromImage(uri) {
    const codes = await scanFromURLAsync(uri, ['qr']).catch((cause) => {
      throw new AppError('errors.unreadableImage', { cause });
    });
    return codes.map((code) => code.raw ?? code.data);
  },
};
