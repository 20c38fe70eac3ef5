import {createNavigationContainerRef} from '@react-navigation/native';

/** The mounted navigator, for code outside the component tree. */
export const navigationRef = createNavigationContainerRef();
