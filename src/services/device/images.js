import { Mutex } from 'async-mutex';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import AppError from '../../helpers/AppError.js';
import { createPermission } from './permission.js';

const cameraPermission = createPermission(
  ImagePicker.getCameraPermissionsAsync,
  ImagePicker.requestCameraPermissionsAsync,
);

// A picture is decoded at full size, so two at once can exhaust a phone's memory.
const decoding = new Mutex();

const urisOf = (result) => (result?.assets ?? []).map((asset) => asset.uri);

async function takePhoto() {
  if ((await cameraPermission.requestAccess()) !== 'granted') throw new AppError('errors.cameraDenied');
  return ImagePicker.launchCameraAsync({ mediaTypes: ['images'] });
}

const chooseFromGallery = (limit) =>
  ImagePicker.launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
  });

async function renderImage(uri, { longEdge, format, quality, crop }) {
  const context = ImageManipulator.manipulate(uri);
  let decodedImage, resizedImage;
  try {
    if (crop) context.crop(crop);
    // Only decoding applies the EXIF orientation. `resize` enlarges small images, and distorts if given both dimensions.
    decodedImage = await context.renderAsync().catch((cause) => {
      throw new AppError('errors.unreadableImage', { cause });
    });
    const longDimension = decodedImage.width >= decodedImage.height ? 'width' : 'height';
    if (decodedImage[longDimension] > longEdge)
      resizedImage = await context.resize({ [longDimension]: longEdge }).renderAsync();
    const saved = await (resizedImage ?? decodedImage).saveAsync({ format, compress: quality ?? 1 });
    return { uri: saved.uri, width: saved.width, height: saved.height };
  } finally {
    [context, decodedImage, resizedImage].forEach((sharedObject) => sharedObject?.release());
  }
}

export default {
  async pick({ source, limit = 1 }) {
    const result = await (source === 'camera' ? takePhoto() : chooseFromGallery(limit));
    // Android's older picker ignores the limit.
    return urisOf(result).slice(0, limit);
  },

  /** What was picked while Android had ended the app behind the camera. It answers once. */
  recoverPick: async () => urisOf(await ImagePicker.getPendingResultAsync()),

  render: (uri, options) => decoding.runExclusive(() => renderImage(uri, options)),
};
