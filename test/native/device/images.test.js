import { scanFromURLAsync } from 'expo-camera';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import barcodes from '../../../src/services/device/barcodes.js';
import images from '../../../src/services/device/images.js';
import { DENIED_PERMANENTLY, GRANTED, UNDETERMINED } from '../support/permissions.js';

jest.mock('expo-camera', () => ({ scanFromURLAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: { manipulate: jest.fn() } }));
jest.mock('expo-image-picker');

const PHOTO_OPTIONS = { longEdge: 1600, format: 'jpeg', quality: 0.8 };

const createPickerResult = (uris) => ({ canceled: false, assets: uris.map((uri) => ({ uri })) });

function mockManipulator({ width, height }) {
  const saveAsync = jest.fn(async () => ({ uri: 'file:///saved.jpg', width, height }));
  const image = { width, height, saveAsync, release: jest.fn() };
  const context = {
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: jest.fn(async () => image),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image };
}

describe('pick', () => {
  beforeEach(() => {
    ImagePicker.getCameraPermissionsAsync.mockResolvedValue(UNDETERMINED);
  });

  test('opens the camera after the permission is granted', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue(GRANTED);
    ImagePicker.launchCameraAsync.mockResolvedValue(createPickerResult(['file:///a.jpg']));

    expect(await images.pick({ source: 'camera' })).toEqual(['file:///a.jpg']);
    expect(ImagePicker.launchCameraAsync).toHaveBeenCalledWith({ mediaTypes: ['images'] });
  });

  test('rejects if the camera permission is denied', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue(DENIED_PERMANENTLY);

    await expect(images.pick({ source: 'camera' })).rejects.toMatchObject({ code: 'errors.cameraDenied' });
  });

  test('passes the limit to the gallery', async () => {
    await images.pick({ source: 'gallery', limit: 4 });

    expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({ mediaTypes: ['images'], allowsMultipleSelection: true, selectionLimit: 4 }),
    );
  });

  test('truncates a selection that exceeds the limit', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue(createPickerResult(['a', 'b', 'c']));

    expect(await images.pick({ source: 'gallery', limit: 2 })).toEqual(['a', 'b']);
  });

  test('resolves to no URIs if the picker is cancelled', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await images.pick({ source: 'gallery' })).toEqual([]);
  });
});

describe('recoverPick', () => {
  test.each([
    ['a pending photo', createPickerResult(['file:///a.jpg']), ['file:///a.jpg']],
    ['no pending result', null, []],
    ['an error result', { code: 'ERR_FAILED', message: 'Failed' }, []],
  ])('handles %s', async (description, pendingResult, expectedUris) => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(pendingResult);

    expect(await images.recoverPick()).toEqual(expectedUris);
  });
});

describe('render', () => {
  test.each([
    [{ width: 4000, height: 3000 }, [[{ width: 1600 }]]],
    [{ width: 3000, height: 4000 }, [[{ height: 1600 }]]],
    [{ width: 1600, height: 900 }, []],
  ])('limits only the long edge of %j', async (size, expectedCalls) => {
    const { context } = mockManipulator(size);

    await images.render('file:///a.heic', PHOTO_OPTIONS);

    expect(context.resize.mock.calls).toEqual(expectedCalls);
  });

  test('saves with the requested format and quality', async () => {
    const { image } = mockManipulator({ width: 800, height: 600 });

    await images.render('file:///a.heic', PHOTO_OPTIONS);

    expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
  });

  test('releases native memory if saving fails', async () => {
    const { context, image } = mockManipulator({ width: 800, height: 600 });
    image.saveAsync.mockRejectedValue(new Error('ENOSPC'));

    await expect(images.render('file:///a.jpg', PHOTO_OPTIONS)).rejects.toThrow('ENOSPC');

    expect(context.release).toHaveBeenCalled();
    expect(image.release).toHaveBeenCalled();
  });

  test('reports a decoding error as an unreadable image', async () => {
    const { context } = mockManipulator({ width: 0, height: 0 });
    context.renderAsync.mockRejectedValue(new Error('Loading bitmap failed'));

    await expect(images.render('file:///a.txt', PHOTO_OPTIONS)).rejects.toMatchObject({
      code: 'errors.unreadableImage',
    });
  });
});

describe('barcodes.readFromImage', () => {
  test('prefers the raw value to the display text', async () => {
    scanFromURLAsync.mockResolvedValue([{ raw: '{"v":1}', data: 'display text' }, { data: 'no raw value' }]);

    expect(await barcodes.readFromImage('file:///code.png')).toEqual(['{"v":1}', 'no raw value']);
    expect(scanFromURLAsync).toHaveBeenCalledWith('file:///code.png', ['qr']);
  });
});
