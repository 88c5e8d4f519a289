import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import documents from '../../../src/services/device/documents.js';
import { createFile } from '../support/fileSystem.js';

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

beforeEach(() => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
});

test('resolves to no URIs if the picker is cancelled', async () => {
  expect(await documents.pickArchives()).toEqual([]);
});

test('lets the picker copy the files only on iOS', async () => {
  await documents.pickArchives();

  expect(getDocumentAsync).toHaveBeenCalledWith(
    expect.objectContaining({ multiple: true, copyToCacheDirectory: Platform.OS === 'ios' }),
  );
});

test('resolves to a copy in the cache, never to the original', async () => {
  const original = createFile(Paths.document, 'Downloads/backup.zip', 'archive');
  getDocumentAsync.mockImplementation(async ({ copyToCacheDirectory }) => {
    const { uri } = copyToCacheDirectory ? createFile(Paths.cache, 'DocumentPicker/copy.zip', 'archive') : original;
    return { canceled: false, assets: [{ uri }] };
  });

  const [uri] = await documents.pickArchives();

  expect(uri).toContain(`${Paths.cache.uri}DocumentPicker/`);
  expect(await new File(uri).text()).toBe('archive');
});
