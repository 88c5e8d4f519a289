// Under jest-expo, expo-file-system runs its real JavaScript layer on the in-memory mock that the package ships.
import { File, Paths } from 'expo-file-system';

export function createFile(parentDirectory, relativePath, content = 'content') {
  const file = new File(parentDirectory, relativePath);
  file.create({ intermediates: true });
  file.write(content);
  return file;
}

export function resetFileSystem() {
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
}
