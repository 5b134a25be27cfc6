import { G, Path, Rect, Text } from 'react-native-svg';

import { GradientFill } from '../../../components/creature/drawing/GradientFill';
import type { Paint } from '../../../components/creature/drawing/paints';
import { useTranslator } from '../../../hooks/useTranslator';
import { fixedColors } from '../../../theme/colors';
import { placementColors } from '../../../theme/placementColors';
import { fontNames } from '../../../theme/typography';
import { PhoneFigure } from './PhoneFigure';

const FIELD_OF_VIEW_STOPS: Paint['stops'] = [
  [0, fixedColors.amber, 0.6],
  [0.4, placementColors.glow, 0.2],
  [1, placementColors.glow, 0],
];

interface FloorSceneProps {
  distanceMeters: number;
}

/** The phone stands in the foreground, so it sees the person much as the drawing shows them. */
export function FloorScene({ distanceMeters }: FloorSceneProps) {
  const { getText } = useTranslator();
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      <GradientFill paint={{ geometry: { cx: 0, cy: 0.94, r: 0.92 }, stops: FIELD_OF_VIEW_STOPS }}>
        <Path d="M132 212 140 30H390V224Z" />
      </GradientFill>
      <Path
        d="M180 196H344L326 223H158Z"
        fill={placementColors.mat}
        stroke={placementColors.mat}
        strokeWidth={8}
      />
      <Path
        d="M158 262 250 232"
        stroke={fixedColors.white}
        strokeWidth={2}
        strokeDasharray="0.5 6"
      />
      <Rect x={184} y={235} width={44} height={24} rx={12} fill={fixedColors.white} />
      <Text
        x={206}
        y={252}
        textAnchor="middle"
        fontFamily={fontNames.semibold}
        fontSize={14}
        fill={fixedColors.ink}
      >
        {getText('workout.placement.distance', { distanceMeters })}
      </Text>
      <G transform="translate(84 124) scale(0.82)">
        <PhoneFigure />
      </G>
    </G>
  );
}

export function TableScene() {
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      <GradientFill
        paint={{ geometry: { x1: 0, y1: 0, x2: 1, y2: 0 }, stops: FIELD_OF_VIEW_STOPS }}
      >
        <Path d="M92 102 380 36V190Z" />
      </GradientFill>
      <Path d="M44 160h100 M58 160v62 M130 160v62" stroke={placementColors.mat} strokeWidth={9} />
      <G transform="translate(48 22) scale(0.76)">
        <PhoneFigure />
      </G>
    </G>
  );
}
