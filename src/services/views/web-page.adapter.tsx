import {Linking} from 'react-native';
import {WebView} from 'react-native-webview';

import type {WebPageProps} from './views.types';

const IN_PAGE_URL_PATTERN = /^(https|about):/i;
const APP_URL_PATTERN = /^(tel|mailto|whatsapp):/i;

// Every URL must reach our handler: the library drops a non-matching URL that no app opens.
const ALL_ORIGINS = ['*'];

/** Shows an https page, and passes `tel:`, `mailto:` and `whatsapp:` links to their apps. It ignores any other scheme. */
export function WebPage({url, onError, onAppMissing}: WebPageProps) {
  function routeRequest(request: {url: string}): boolean {
    if (IN_PAGE_URL_PATTERN.test(request.url)) return true;
    if (APP_URL_PATTERN.test(request.url))
      Linking.openURL(request.url).catch(() => onAppMissing());
    return false;
  }

  return (
    <WebView
      source={{uri: url}}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={routeRequest}
      onError={() => onError()}
      onHttpError={() => onError()}
      startInLoadingState
      incognito
    />
  );
}
