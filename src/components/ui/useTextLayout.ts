import {useWindowDimensions} from 'react-native';

import {useLanguage} from '@store/preferences.store';
import {getTextLayout, type TextLayout} from '@theme/text-layout';

/** The layout that fits the window, the phone's text size and the app's language. */
export function useTextLayout(): TextLayout {
  return getTextLayout(useWindowDimensions(), useLanguage());
}
