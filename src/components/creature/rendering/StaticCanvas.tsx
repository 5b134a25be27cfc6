import { createContext, useContext, type ReactNode } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import type { FigurePose } from './figurePose';
import { GRID_BOUNDS, GRID_CENTER } from './geometry';
import { createLightWavePath } from './lightWave';
import {
  RendererContext,
  type GroupProps,
  type JointProps,
  type LayerProps,
  type Renderer,
} from './RendererContext';

interface StaticFrame {
  pose: FigurePose;
  lightSurfaceY: number;
}

const StaticFrameContext = createContext<StaticFrame>({ pose: {}, lightSurfaceY: 0 });

function Group({ transform, pivot = GRID_CENTER, children }: GroupProps) {
  const { x = 0, y = 0, rotation = 0, scaleX = 1, scaleY = 1, opacity = 1 } = transform;
  if (opacity === 0) return null;

  const [pivotX, pivotY] = pivot;
  const operations = [
    `translate(${pivotX + x} ${pivotY + y})`,
    `rotate(${rotation})`,
    `scale(${scaleX} ${scaleY})`,
    `translate(${-pivotX} ${-pivotY})`,
  ];
  return (
    <G transform={operations.join(' ')} opacity={opacity}>
      {children}
    </G>
  );
}

function Joint({ name, ...groupProps }: JointProps) {
  const transform = useContext(StaticFrameContext).pose[name];
  return transform ? <Group transform={transform} {...groupProps} /> : groupProps.children;
}

function Layer({ children }: LayerProps) {
  return children;
}

function LightWave() {
  return <Path d={createLightWavePath(useContext(StaticFrameContext).lightSurfaceY)} />;
}

const staticRenderer: Renderer = { Group, Joint, Layer, LightWave };

interface StaticCanvasProps extends StaticFrame {
  size: number;
  children: ReactNode;
}

/** Draws one pose as a single SVG. It must not import Reanimated: the asset script bundles it. */
export function StaticCanvas({ size, children, ...frame }: StaticCanvasProps) {
  return (
    <Svg width={size} height={size} viewBox={GRID_BOUNDS.join(' ')}>
      <RendererContext value={staticRenderer}>
        <StaticFrameContext value={frame}>{children}</StaticFrameContext>
      </RendererContext>
    </Svg>
  );
}
