import Svg, {Path, Rect} from 'react-native-svg';

import {colors} from '@theme/tokens';

/** Khidki's mark: a counter window. */
export function Logo({size = 56}: {size?: number}) {
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48">
      <Rect width={48} height={48} rx={13} fill={colors.primary.DEFAULT} />
      <Path
        d="M14 34V21a10 10 0 0 1 20 0v13M24 11v13M14 24h20M10 35h28"
        fill="none"
        stroke={colors.surface}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </Svg>
  );
}
