/** Stands for `global.css`: loads its Android build into NativeWind, as Metro does. */
import {registerCSS, setupAllComponents} from 'react-native-css-interop/test';

const css = globalThis.getAndroidCss();

setupAllComponents();

// NativeWind's test entry clears the registered styles before each test.
beforeEach(() => registerCSS(css, {inlineRem: 16}));
