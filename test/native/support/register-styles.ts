/** Stands for `global.css`: loads its Android build into NativeWind, as Metro does. */
import {cssToReactNativeRuntime} from 'react-native-css-interop/css-to-rn';
import {injectData, setupAllComponents} from 'react-native-css-interop/test';

const styles = cssToReactNativeRuntime(globalThis.getAndroidCss(), {
  inlineRem: 16,
});

setupAllComponents();

// NativeWind's test entry clears the registered styles before each test.
beforeEach(() => injectData(styles));
