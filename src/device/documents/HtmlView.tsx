import { WebView } from 'react-native-webview';

import type { HtmlViewProps } from '../../services/documents';

// The host injects this script, so the page's content security policy does not block it.
const REPORT_HEIGHT_SCRIPT = `
  new ResizeObserver(function () {
    window.ReactNativeWebView.postMessage(String(document.body.offsetHeight));
  }).observe(document.body);
  true;
`;

// The library opens a URL outside this list in another app, without asking onShouldStartLoadWithRequest.
const ALL_ORIGINS = ['*'];

export function HtmlView({ html, label, isScrollable, onContentHeightChange }: HtmlViewProps) {
  return (
    <WebView
      aria-label={label}
      source={{ html }}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={(request) => request.url === 'about:blank'}
      injectedJavaScript={REPORT_HEIGHT_SCRIPT}
      onMessage={(event) => onContentHeightChange(Number(event.nativeEvent.data))}
      scrollEnabled={isScrollable}
      nestedScrollEnabled={isScrollable}
      dataDetectorTypes={['none']}
      setBuiltInZoomControls={false}
      overScrollMode="never"
    />
  );
}
