import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { CSS_PAGE_MARGIN, MARGIN_POINTS, PAPER } from './paper.js';

// iOS reads margins from the `margins` option and Android from CSS `@page`. WebKit may apply both, so each gets one.
const cssPageMargin = Platform.select({ ios: '0', android: CSS_PAGE_MARGIN });
const platformOptions = Platform.select({
  ios: { margins: { top: MARGIN_POINTS, right: MARGIN_POINTS, bottom: MARGIN_POINTS, left: MARGIN_POINTS } },
  android: { textZoom: 100 },
});

export default {
  cssPageMargin,

  async toPdf(html) {
    const { uri } = await printToFileAsync({ html, ...PAPER, ...platformOptions });
    return uri;
  },
};
