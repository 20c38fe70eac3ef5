import {useRef} from 'react';
import {Linking} from 'react-native';
import {WebView, type WebViewProps} from 'react-native-webview';

import type {WebPageProps} from './views.types';

type WebViewErrorEvent = Parameters<NonNullable<WebViewProps['onError']>>[0];

const IN_PAGE_URL_PATTERN = /^(https|about):/i;
const APP_URL_PATTERN = /^(tel|mailto|whatsapp):/i;

// Every URL must reach our handler: the library drops a non-matching URL that no app opens.
const ALL_ORIGINS = ['*'];

const INPUT_MESSAGE = 'input';
/** Posts `INPUT_MESSAGE`, and never the text. The library requires the final `true`. */
const INPUT_LISTENER_SCRIPT = `
  document.addEventListener('input', function () {
    window.ReactNativeWebView.postMessage('${INPUT_MESSAGE}');
  }, true);
  true;
`;

/** Shows an https page, and passes `tel:`, `mailto:` and `whatsapp:` links to their apps. It ignores any other scheme. */
export function WebPage({url, onError, onAppMissing, onInput}: WebPageProps) {
  const webViewRef = useRef<WebView>(null);

  function routeRequest(request: {url: string}): boolean {
    if (IN_PAGE_URL_PATTERN.test(request.url)) return true;
    if (APP_URL_PATTERN.test(request.url))
      Linking.openURL(request.url).catch(() => onAppMissing());
    return false;
  }

  // Android loads a URL without asking if JavaScript takes over 250 ms to answer.
  function handleLoadError(event: WebViewErrorEvent): void {
    if (routeRequest(event.nativeEvent)) return onError();
    event.preventDefault();
    webViewRef.current?.goBack();
  }

  return (
    <WebView
      ref={webViewRef}
      // A second window would pass its URL to any app.
      setSupportMultipleWindows={false}
      source={{uri: url}}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={routeRequest}
      onError={handleLoadError}
      onHttpError={() => onError()}
      injectedJavaScript={INPUT_LISTENER_SCRIPT}
      onMessage={({nativeEvent}) => {
        if (nativeEvent.data === INPUT_MESSAGE) onInput();
      }}
      startInLoadingState
      incognito
    />
  );
}
