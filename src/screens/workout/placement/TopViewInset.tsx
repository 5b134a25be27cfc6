import { Circle, G, Path, Rect, Text } from 'react-native-svg';

import type { TopView } from '../../../components/exercise/exerciseDrawing';
import { useTranslator } from '../../../hooks/useTranslator';
import { fixedColors, nightPalette } from '../../../theme/colors';
import { placementColors } from '../../../theme/placementColors';
import { fontNames } from '../../../theme/typography';

/** The same scene from above, where the phone is beside the line that runs straight ahead. */
export function TopViewInset({ headX, torsoPath, limbsPath }: TopView) {
  const { getText } = useTranslator();
  return (
    <G transform="translate(16 -14)" strokeLinecap="round" strokeLinejoin="round">
      <Rect width={124} height={80} rx={16} fill={fixedColors.ink} stroke={nightPalette.fill} />
      <Path d="M19 17 114 24V54H70Z" fill={placementColors.glow} opacity={0.18} />
      <Rect x={66} y={30} width={48} height={24} rx={4} fill={placementColors.mat} />
      <Path
        d="M12 42H62"
        stroke={placementColors.farBody}
        strokeWidth={1.5}
        strokeDasharray="3 5"
      />
      <Path d={limbsPath} stroke={placementColors.body} strokeWidth={4} />
      <Path
        d={torsoPath}
        fill={placementColors.shirt}
        stroke={placementColors.shirt}
        strokeWidth={4}
      />
      <Circle cx={headX} cy={42} r={5.5} fill={placementColors.body} />
      <Rect
        x={13}
        y={9}
        width={11}
        height={19}
        rx={3}
        fill={fixedColors.ink}
        stroke={fixedColors.amber}
        strokeWidth={2}
      />
      <Text
        x={62}
        y={71}
        textAnchor="middle"
        fontFamily={fontNames.regular}
        fontSize={13}
        fill={nightPalette.secondaryText}
      >
        {getText('workout.placement.topView')}
      </Text>
    </G>
  );
}
