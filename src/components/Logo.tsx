import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { lightColors } from '../theme';

/** The two-pan balance on a white tile. */
export function Logo({ size = 56 }: { size?: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 56 56" aria-hidden>
      <Rect width={56} height={56} rx={16} fill={lightColors.paper} />
      <Path
        d="M28 14v29M20 43h16M15 18h26M16 18l-6 14M16 18l6 14M40 18l-6 14M40 18l6 14"
        stroke={lightColors.primary}
        strokeWidth={2.2}
        strokeLinecap="round"
        fill="none"
      />
      <Circle cx={28} cy={13} r={2.6} fill={lightColors.primary} />
      <Path
        d="M8.5 31.5h15a7.5 6 0 0 1-15 0zM32.5 31.5h15a7.5 6 0 0 1-15 0z"
        fill={lightColors.chartSecondary}
      />
    </Svg>
  );
}
