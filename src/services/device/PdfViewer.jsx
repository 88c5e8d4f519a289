import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';

/** Renders the PDF at `uri` on iOS. Android's WebView has no PDF support, so it renders the source `html`. */
export default function PdfViewer({ uri, html, label }) {
  return (
    <WebView
      aria-label={label}
      source={Platform.OS === 'ios' ? { uri } : { html }}
      originWhitelist={['file://*']}
      javaScriptEnabled={false}
      cacheEnabled={false}
      dataDetectorTypes={['none']}
      textZoom={100}
    />
  );
}
