import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import el from '../../../locales/el.json' with { type: 'json' };
import en from '../../../locales/en.json' with { type: 'json' };

const ROOT_DIRECTORY = join(import.meta.dirname, '../../..');
const PLURAL_OR_CONTEXT_SUFFIX = /_[a-z]+$/;
const SUBSTITUTION = /\$\{[^}]+\}/g;
const FILE_NAME = /\.(json|pdf|zip)$/;
// Yup messages and the PDF template omit the area from their keys.
const IMPLICIT_AREA = /^(validation|pdf)\./;
// This object is passed to react-native-paper-dates as a whole.
const CALENDAR_KEY = 'common.calendar';
// app.config.js passes this object to the iOS build.
const PERMISSIONS_KEY = 'permissions';

/** Converts nested translations to `[dottedKey, text]` pairs. */
function flattenTranslations(node, path = []) {
  if (typeof node === 'string') return [[path.join('.'), node]];
  return Object.entries(node).flatMap(([key, child]) => flattenTranslations(child, [...path, key]));
}

/** Maps each key to its placeholders. `{{count}}` is excluded, because a singular form may spell the number out. */
function getPlaceholdersByKey(translations) {
  const getPlaceholders = (text) => [...new Set(text.match(/{{(?!count}}).+?}}/g))].sort();
  return Object.fromEntries(flattenTranslations(translations).map(([key, text]) => [key, getPlaceholders(text)]));
}

const listKeys = (translations) => flattenTranslations(translations).map(([key]) => key);

async function readSourceCode(directory) {
  const paths = await readdir(join(ROOT_DIRECTORY, directory), { recursive: true });
  const sourcePaths = paths.filter((path) => /\.jsx?$/.test(path) && !path.includes('node_modules'));
  const contents = await Promise.all(
    sourcePaths.map((path) => readFile(join(ROOT_DIRECTORY, directory, path), 'utf8')),
  );
  return contents.join('\n');
}

const sourceCode = (await readSourceCode('src')) + (await readSourceCode('rules'));
const findInSource = (pattern) => new Set(Array.from(sourceCode.matchAll(pattern), ([, capture]) => capture));
const startsWithArea = (key) => key.includes('.') && key.split('.')[0] in en;

const definedKeys = new Set(listKeys(en).map((key) => key.replace(PLURAL_OR_CONTEXT_SUFFIX, '')));
const stringLiterals = findInSource(/['"]([\w.]+)['"]/g);
const sourceTokens = findInSource(/(\w+)/g);
// For example, `common.workType.${type}` becomes /^common\.workType\.(.+)$/.
const templatePatterns = [...findInSource(/`((?:[\w.]|\$\{[^}`]+\})+)`/g)]
  .filter((template) => /\w/.test(template.replace(SUBSTITUTION, '')))
  .map((template) => new RegExp(`^${template.replaceAll('.', '\\.').replace(SUBSTITUTION, '(.+)')}$`));

/** True if a template literal can produce `key` from tokens that occur in the source code. */
function matchesTemplate(key) {
  return templatePatterns.some((pattern) => {
    const substitutions = pattern.exec(key)?.slice(1);
    return substitutions?.flatMap((text) => text.split('.')).every((token) => sourceTokens.has(token));
  });
}

function isReferenced(key) {
  if (key.startsWith(`${CALENDAR_KEY}.`) || key.startsWith(`${PERMISSIONS_KEY}.`)) return true;
  const spellings = [key, key.replace(IMPLICIT_AREA, '')];
  return spellings.some((spelling) => stringLiterals.has(spelling) || matchesTemplate(spelling));
}

test('Greek and English define the same keys', () => {
  assert.deepEqual(listKeys(el).sort(), listKeys(en).sort());
});

test('each key has the same placeholders in Greek and English', () => {
  assert.deepEqual(getPlaceholdersByKey(el), getPlaceholdersByKey(en));
});

test('every literal key in the source code is defined', () => {
  const literalKeys = [...stringLiterals].filter((text) => startsWithArea(text) && !FILE_NAME.test(text));
  const undefinedKeys = literalKeys.filter((key) => key !== CALENDAR_KEY && !definedKeys.has(key));

  assert.ok(literalKeys.includes('home.newReport'));
  assert.deepEqual(undefinedKeys, []);
});

test('every defined key is referenced by the source code', () => {
  const unusedKeys = [...definedKeys].filter((key) => !isReferenced(key));

  assert.deepEqual(unusedKeys, []);
});
