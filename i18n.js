import { LIMITS } from '@fieldslip/rules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import el from './locales/el.json' with { type: 'json' };
import en from './locales/en.json' with { type: 'json' };

const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, el: { translation: el } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React and the PDF template do their own escaping.
  interpolation: { escapeValue: false, defaultVariables: { limits: LIMITS } },
});

export default i18n;
