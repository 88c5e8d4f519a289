import { readdirSync } from 'node:fs';
import { join } from 'node:path';

/** Returns `{ name, path }` for each file NAME + `suffix` in `directory` that `names` lists, or for all if it is empty. */
export function selectFiles(directory, suffix, names) {
  const availableNames = readdirSync(directory)
    .filter((fileName) => fileName.endsWith(suffix))
    .map((fileName) => fileName.slice(0, -suffix.length));
  const unknownName = names.find((name) => !availableNames.includes(name));
  if (unknownName) throw new Error(`Unknown name "${unknownName}". Expected one of: ${availableNames.join(', ')}.`);

  const selectedNames = names.length > 0 ? names : availableNames;
  return selectedNames.map((name) => ({ name, path: join(directory, name + suffix) }));
}
