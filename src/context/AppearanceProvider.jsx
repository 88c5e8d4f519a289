import { useLocales } from 'expo-localization';
import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { PaperProvider, ThemeProvider } from 'react-native-paper';
import i18n from '../../i18n.js';
import Icon from '../components/atoms/Icon.jsx';
import ToastHost from '../components/organisms/ToastHost.jsx';
import registerCalendarWords from '../core/registerCalendarWords.js';
import { themes } from '../core/theme.js';

const LANGUAGES = Object.keys(i18n.options.resources);
const paperSettings = { icon: ({ name, size, color }) => <Icon name={name} size={size} color={color} /> };

LANGUAGES.forEach((language) => registerCalendarWords(language, i18n.getFixedT(language)));

/** Applies a language and a theme; 'system' follows the phone. */
export default function AppearanceProvider({ language = 'system', theme = 'system', children }) {
  const phoneLanguage = useLocales().find(({ languageCode }) => LANGUAGES.includes(languageCode))?.languageCode ?? 'en';
  const phoneTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const shownLanguage = language === 'system' ? phoneLanguage : language;
  const shownTheme = themes[theme === 'system' ? phoneTheme : theme];

  useLayoutEffect(() => {
    i18n.changeLanguage(shownLanguage);
  }, [shownLanguage]);

  return (
    <I18nextProvider i18n={i18n}>
      <StatusBar style="light" />
      <PaperProvider theme={shownTheme} settings={paperSettings}>
        {children}
      </PaperProvider>
      {/* Outside Paper's portal host, so that toasts show above dialogs. */}
      <ThemeProvider theme={shownTheme}>
        <ToastHost />
      </ThemeProvider>
    </I18nextProvider>
  );
}
