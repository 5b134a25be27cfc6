import { Fragment } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';

import type { GridBounds } from '../rendering/geometry';
import { useRenderer } from '../rendering/RendererContext';
import { WHITE, type PartProps } from './appearance';
import { Stroke } from './Stroke';

const FACE_BOUNDS: GridBounds = [106, 140, 214, 181];
const EYE_CENTERS_X = [135, 185];
const CHEEK_CENTERS_X = [118, 202];

/** Contains every expression. The pose selects one through the opacity of the joints. */
export function Face({ appearance: { faceColor } }: PartProps) {
  const { Joint, Layer } = useRenderer();
  return (
    <Joint name="face">
      <Layer bounds={FACE_BOUNDS}>
        {CHEEK_CENTERS_X.map((x) => (
          <Ellipse key={x} cx={x} cy={169} rx={10} ry={6} fill="#FF6B81" fillOpacity={0.38} />
        ))}
      </Layer>
      <Joint name="calmFace">
        <Joint name="openEyes" pivot={[160, 156]}>
          <Layer bounds={FACE_BOUNDS}>
            {EYE_CENTERS_X.map((x) => (
              <Fragment key={x}>
                <Ellipse cx={x} cy={153} rx={8.6} ry={11} fill={faceColor} />
                <Circle cx={x + 2.8} cy={148.6} r={3.5} fill={WHITE} />
                <Circle cx={x - 3} cy={157.6} r={1.6} fill={WHITE} fillOpacity={0.75} />
              </Fragment>
            ))}
          </Layer>
        </Joint>
        <Joint name="closedEyes">
          <Layer bounds={FACE_BOUNDS}>
            <Stroke path="M125 153q10 9 20 0M175 153q10 9 20 0" width={4} color={faceColor} />
          </Layer>
        </Joint>
        <Layer bounds={FACE_BOUNDS}>
          <Stroke path="M153 167Q160 174 167 167" width={3.4} color={faceColor} />
        </Layer>
      </Joint>
      <Joint name="happyFace">
        <Layer bounds={FACE_BOUNDS}>
          <Stroke path="M125 157q10 -13 20 0M175 157q10 -13 20 0" width={4.4} color={faceColor} />
          <Path d="M151 165Q160 167 169 165Q168 178 160 178Q152 178 151 165Z" fill={faceColor} />
          <Path d="M155 175.5Q160 170.5 165 175.5Q160 180 155 175.5Z" fill="#FF7D8A" />
        </Layer>
      </Joint>
    </Joint>
  );
}
