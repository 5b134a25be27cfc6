import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { fixedColors, nightPalette } from '../../../theme/colors';
import { placementColors } from '../../../theme/placementColors';

/** An upright phone on a stand, with its screen toward the person. */
export function PhoneFigure() {
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      <Ellipse cx={58} cy={174} rx={32} ry={7} fill={nightPalette.background} opacity={0.45} />
      <Path d="M44 132 30 171" stroke={placementColors.shirt} strokeWidth={5} />
      <G transform="matrix(0.94 -0.1 0.09 1 38 100)">
        <Rect x={-4} width={44} height={77} rx={9} fill={placementColors.farBody} />
        <Rect
          width={40}
          height={76}
          rx={8}
          fill={fixedColors.ink}
          stroke={placementColors.body}
          strokeWidth={2}
        />
        <Path d="M16 7h8 M9 67h22" stroke={fixedColors.amber} strokeWidth={4} />
        <G fill="none" stroke={placementColors.body} strokeWidth={2}>
          <Circle cx={20} cy={23} r={4} />
          <Path d="M20 30v12 M12 38l8-6 8 6 M14 55l6-13 6 13" />
        </G>
      </G>
    </G>
  );
}
