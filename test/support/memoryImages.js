import sharp from 'sharp';
import AppError from '../../src/helpers/AppError.js';

/** The device's picker and manipulator on sharp. Push a picture's bytes on `gallery`, or on `behindCamera`. */
export function createMemoryImages(files) {
  const [gallery, behindCamera] = [[], []];
  return {
    gallery,
    behindCamera,
    pick: async ({ limit }) => gallery.splice(0).slice(0, limit).map(files.addTemporary),
    recoverPick: async () => behindCamera.splice(0).map(files.addTemporary),

    async render(uri, { longEdge, format, quality = 1 }) {
      const { data, info } = await sharp(files.bytesOfUri(uri))
        .rotate()
        .resize(longEdge, longEdge, { fit: 'inside', withoutEnlargement: true })
        .toFormat(format, { quality: Math.round(quality * 100) })
        .toBuffer({ resolveWithObject: true })
        .catch((cause) => Promise.reject(new AppError('errors.unreadableImage', { cause })));
      return { uri: files.addTemporary(data), width: info.width, height: info.height };
    },
  };
}
