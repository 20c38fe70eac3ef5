import LinearGradient from 'react-native-linear-gradient';

import type {GradientProps} from './views.types';

const TOP_LEFT = {x: 0, y: 0};
const BOTTOM_RIGHT = {x: 1, y: 1};

/** A view with a diagonal gradient background. */
export function Gradient(props: GradientProps) {
  return <LinearGradient start={TOP_LEFT} end={BOTTOM_RIGHT} {...props} />;
}
