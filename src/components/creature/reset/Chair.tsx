import { G, Rect } from 'react-native-svg';

import { GradientFill } from '../drawing/GradientFill';
import { createVerticalPaint } from '../drawing/paints';
import { Stroke } from '../drawing/Stroke';
import { useRenderer } from '../rendering/RendererContext';

const FRAME_COLOR = '#E4DCFF';
const FAR_FRAME_COLOR = '#A996EA';
const CUSHION_PAINT = createVerticalPaint('#9D8CFF', '#6554E0');

const SHAPES = {
  front: {
    farFrame: 'M128 262V288M192 262V288',
    frame: 'M116 200V256L111 294M204 200V256L209 294',
    backrest: { x: 108, y: 186, width: 104, height: 40, rx: 18 },
    seat: { x: 102, y: 248, width: 116, height: 20, rx: 10 },
  },
  side: {
    farFrame: 'M132 262L129 289M162 262L164 289',
    frame: 'M108 200L117 258L111 294M171 262L174 294',
    backrest: { x: 98, y: 180, width: 20, height: 52, rx: 10 },
    seat: { x: 108, y: 252, width: 70, height: 17, rx: 8.5 },
  },
};

interface ChairProps {
  isSideView?: boolean;
}

export function Chair({ isSideView }: ChairProps) {
  const { Layer } = useRenderer();
  const { farFrame, frame, backrest, seat } = SHAPES[isSideView ? 'side' : 'front'];
  return (
    <Layer bounds={[95, 176, 220, 300]}>
      <Stroke path={farFrame} width={6} color={FAR_FRAME_COLOR} />
      <Stroke path={frame} width={7} color={FRAME_COLOR} />
      <G stroke={FRAME_COLOR} strokeWidth={2.5}>
        <GradientFill paint={CUSHION_PAINT}>
          <Rect {...backrest} />
          <Rect {...seat} />
        </GradientFill>
      </G>
    </Layer>
  );
}
