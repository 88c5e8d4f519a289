import { Mutex } from 'async-mutex';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import AppError from '../../helpers/AppError.js';

// A picture is decoded at full size, so two at once can exhaust a phone's memory.
const decoding = new Mutex();

const urisOf = (result) => (result?.assets ?? []).map((asset) => asset.uri);

async function takePhoto() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new AppError('errors.cameraDenied');
  return ImagePicker.launchCameraAsync({ mediaTypes: ['images'] });
}

const chooseFromGallery = (limit) =>
  ImagePicker.launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
  });

async function render(uri, { longEdge, format, quality, crop }) {
  const context = ImageManipulator.manipulate(uri);
  let upright, shrunk;
  try {
    if (crop) context.crop(crop);
    // Only the decoded image knows its upright size. Resizing would enlarge a small one, and stretch given both sides.
    upright = await context.renderAsync();
    const side = upright.width >= upright.height ? 'width' : 'height';
    if (upright[side] > longEdge) shrunk = await context.resize({ [side]: longEdge }).renderAsync();
    const saved = await (shrunk ?? upright).saveAsync({ format, compress: quality ?? 1 });
    return { uri: saved.uri, width: saved.width, height: saved.height };
  } finally {
    [context, upright, shrunk].forEach((held) => held?.release());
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

  render: (uri, options) =>
    decoding
      .runExclusive(() => render(uri, options))
      .catch((cause) => {
        throw new AppError('errors.unreadableImage', { cause });
      }),
};
