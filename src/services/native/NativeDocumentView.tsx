import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { DocumentViewProps } from '../DocumentView';

// WebView passes a URL outside this list to the system browser. With every
// origin listed, onShouldStartLoadWithRequest decides instead.
const ALL_ORIGINS = ['*'];

export function NativeDocumentView({
  html,
  accessibilityLabel,
}: DocumentViewProps) {
  return (
    <WebView
      style={styles.webView}
      source={{ html }}
      accessibilityLabel={accessibilityLabel}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={({ url }) => url.startsWith('about:blank')}
      javaScriptEnabled={false}
      incognito
      cacheEnabled={false}
      allowsLinkPreview={false}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
