import { File, Paths } from 'expo-file-system';
import files from '../../../src/services/device/files.js';
import { createFile, resetFileSystem } from '../support/fileSystem.js';

const BYTES = Uint8Array.of(1, 2, 3, 4);

afterEach(() => {
  jest.restoreAllMocks();
  resetFileSystem();
});

test('stores a path under the document directory', async () => {
  expect(await files.uriOf('reports/a.pdf')).toBe(`${Paths.document.uri}Fieldslip/reports/a.pdf`);
});

test('stores a cache/ path under the cache directory', async () => {
  expect(await files.uriOf('cache/share/a.pdf')).toBe(`${Paths.cache.uri}Fieldslip/share/a.pdf`);
});

test('escapes the characters that java.net.URI rejects', async () => {
  expect(await files.uriOf('A [1]|5% #?^.pdf')).toBe(
    `${Paths.document.uri}Fieldslip/A%20%5B1%5D%7C5%25%20%23%3F%5E.pdf`,
  );
});

test('rejects a path outside the store', async () => {
  await expect(files.write('../SQLite/fieldslip.db', BYTES)).rejects.toThrow('outside the file store');
});

test('write creates parent directories', async () => {
  await files.write('reports/1/photo.jpg', BYTES);

  expect(await files.read('reports/1/photo.jpg')).toEqual(BYTES);
});

test('write truncates an existing file', async () => {
  await files.write('a.bin', BYTES);
  await files.write('a.bin', Uint8Array.of(9));

  expect(await files.read('a.bin')).toEqual(Uint8Array.of(9));
});

test('list returns decoded store paths recursively', async () => {
  await files.write('cache/share/1/Α1 50%.pdf', BYTES);
  await files.write('cache/other.bin', BYTES);

  expect(await files.list('cache/share')).toEqual(['cache/share/1/Α1 50%.pdf']);
});

test('list returns nothing for a missing directory', async () => {
  expect(await files.list('reports')).toEqual([]);
});

test('size rejects a missing file', async () => {
  await expect(files.size('missing.pdf')).rejects.toThrow('does not exist');
});

test.each(['copy', 'move'])('%s overwrites its destination', async (method) => {
  await files.write('source.bin', BYTES);
  await files.write('destination.bin', Uint8Array.of(9));

  await files[method]('source.bin', 'destination.bin');

  expect(await files.read('destination.bin')).toEqual(BYTES);
});

test('adopt moves a temporary file into the store', async () => {
  const { uri } = createFile(Paths.cache, 'Print/output.pdf', BYTES);

  await files.adopt(uri, 'reports/1/report.pdf');

  expect(await files.read('reports/1/report.pdf')).toEqual(BYTES);
  expect(new File(uri).exists).toBe(false);
});

test('adopt rejects a file that was produced on a full disk', async () => {
  const { uri } = createFile(Paths.cache, 'ImageManipulator/truncated.jpg');
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(0);

  await expect(files.adopt(uri, 'photo.jpg')).rejects.toThrow('No space left');
});

test('remove deletes a directory with its contents', async () => {
  await files.write('reports/1/photo.jpg', BYTES);
  await files.write('reports/2/photo.jpg', BYTES);

  await files.remove('reports/1');

  expect(await files.list('')).toEqual(['reports/2/photo.jpg']);
});

test('remove ignores a missing path', async () => {
  await expect(files.remove('missing')).resolves.toBeUndefined();
});

test('openReader reads a byte range', async () => {
  const reader = await files.openReader(createFile(Paths.cache, 'backup.zip', BYTES).uri);

  expect(reader.size).toBe(4);
  expect(await reader.read(1, 2)).toEqual(Uint8Array.of(2, 3));
});

test('uploadPart returns a React Native FormData file part', async () => {
  await files.write('a.pdf', BYTES);

  expect(await files.uploadPart('a.pdf', { name: 'report.pdf', type: 'application/pdf' })).toEqual({
    uri: await files.uriOf('a.pdf'),
    name: 'report.pdf',
    type: 'application/pdf',
  });
});

test('clearTemporary deletes library output and keeps the store and fonts', async () => {
  for (const path of ['DocumentPicker/a.zip', 'ImagePicker/a.jpg', 'Print/a.pdf', 'a.heic', 'ExponentAsset-1.ttf']) {
    createFile(Paths.cache, path);
  }
  await files.write('cache/a.pdf', BYTES);

  await files.clearTemporary();

  expect(Paths.cache.list().map((entry) => entry.name)).toEqual(['ExponentAsset-1.ttf', 'Fieldslip']);
});

test('wipe deletes stored, cached and temporary files', async () => {
  await files.write('a.pdf', BYTES);
  await files.write('cache/a.pdf', BYTES);
  createFile(Paths.cache, 'ImageManipulator/a.jpg');

  await files.wipe();

  expect([...Paths.document.list(), ...Paths.cache.list()]).toEqual([]);
});
