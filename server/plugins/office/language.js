import { readdir, readFile } from 'node:fs/promises';
import { parse } from 'node:path';
import accepts from '@fastify/accepts';
import { LANGUAGES } from '@fieldslip/rules';
import fastifyPlugin from 'fastify-plugin';
import { createInstance } from 'i18next';

/** The first segment of a key is its file's name: `reports.title` is in reports.json. */
async function loadTranslations(language) {
  const directory = new URL(`../../locales/${language}/`, import.meta.url);
  const translations = {};
  for (const fileName of await readdir(directory)) {
    translations[parse(fileName).name] = JSON.parse(await readFile(new URL(fileName, directory)));
  }
  return translations;
}

/** Caches calls without options. A list translates the same keys in every row, which dominates its rendering time. */
function memoizeTranslator(translate) {
  const cache = new Map();
  return (key, options) => {
    if (options) return translate(key, options);
    if (!cache.has(key)) cache.set(key, translate(key));
    return cache.get(key);
  };
}

/** Adds `request.pageLanguage`, from the language cookie or else Accept-Language, and `request.t`. */
export default fastifyPlugin(async (app) => {
  const resources = {};
  for (const language of LANGUAGES) resources[language] = { translation: await loadTranslations(language) };
  const i18n = createInstance();
  // Nunjucks escapes all output.
  await i18n.init({ resources, interpolation: { escapeValue: false } });
  const translators = new Map(LANGUAGES.map((language) => [language, memoizeTranslator(i18n.getFixedT(language))]));

  await app.register(accepts);
  app.decorateRequest('pageLanguage', {
    getter() {
      const selectedLanguage = this.cookies?.language;
      return LANGUAGES.includes(selectedLanguage) ? selectedLanguage : this.language(['en', 'el']) || 'en';
    },
  });
  app.decorateRequest('t', {
    getter() {
      return translators.get(this.pageLanguage);
    },
  });
});
