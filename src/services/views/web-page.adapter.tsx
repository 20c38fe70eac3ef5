import {Linking} from 'react-native';
import {WebView} from 'react-native-webview';

import type {WebPageProps} from './views.types';

const IN_PAGE_URL_PATTERN = /^(https|about):/i;

// Every URL must reach our handler: the library drops a non-matching URL that no app opens.
const ALL_ORIGINS = ['*'];

/** Shows an https page, and passes links with other schemes (`whatsapp:`, `tel:`) to their apps. */
export function WebPage({url, onError}: WebPageProps) {
  function routeRequest(request: {url: string}): boolean {
    if (IN_PAGE_URL_PATTERN.test(request.url)) return true;
    Linking.openURL(request.url).catch(() => onError());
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
