import { useState } from 'react';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';

const MAX_REMOUNT_COUNT = 3;

/** Renders the PDF at `uri` on iOS. Android's WebView has no PDF support, so it renders the source `html`. */
export default function PdfViewer({ uri, html, label }) {
  // The system can kill the renderer process, typically during a share, and the WebView then stays blank.
  const [remountCount, setRemountCount] = useState(0);
  const remountWebView = () => setRemountCount(Math.min(remountCount + 1, MAX_REMOUNT_COUNT));

  return (
    <WebView
      key={remountCount}
      accessibilityLabel={label}
      source={Platform.OS === 'ios' ? { uri } : { html }}
      originWhitelist={['file://*']}
      javaScriptEnabled={false}
      cacheEnabled={false}
      dataDetectorTypes={['none']}
      textZoom={100}
      onContentProcessDidTerminate={remountWebView}
      onRenderProcessGone={remountWebView}
    />
  );
}
