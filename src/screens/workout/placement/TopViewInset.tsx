import { Circle, G, Path, Rect, Text } from 'react-native-svg';

import { useTranslator } from '../../../i18n/useTranslator';
import { fixedColors, nightPalette } from '../../../theme/colors';
import { placementColors } from '../../../theme/placementColors';
import { fontNames } from '../../../theme/typography';

/** The same scene from above, where the phone is beside the line that runs straight ahead. */
export function TopViewInset() {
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
      <Path d="M98 39.5h10 M98 44.5h10" stroke={placementColors.body} strokeWidth={4} />
      <Path
        d="M85 36v12l13-3v-6Z"
        fill={placementColors.shirt}
        stroke={placementColors.shirt}
        strokeWidth={4}
      />
      <Circle cx={76} cy={42} r={5.5} fill={placementColors.body} />
      <Path d="M20 10 16 24" stroke={fixedColors.amber} strokeWidth={5} />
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
