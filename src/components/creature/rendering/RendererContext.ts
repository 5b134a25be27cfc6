import { createContext, useContext, type ComponentType, type ReactNode } from 'react';

import type { JointName } from './figurePose';
import type { GridBounds, GridPoint, PartTransform } from './geometry';

export interface GroupProps {
  transform: PartTransform;
  /** Defaults to the center of the grid. */
  pivot?: GridPoint;
  children: ReactNode;
}

export interface JointProps extends Omit<GroupProps, 'transform'> {
  name: JointName;
}

export interface LayerProps {
  /** Must contain `children`, which may be clipped to it. */
  bounds: GridBounds;
  children: ReactNode;
}

/**
 * The primitives that the drawing is composed of. `StaticCanvas` implements them as one SVG, and
 * `AnimatedCanvas` as SVG layers inside animated views.
 */
export interface Renderer {
  /** Applies a constant transform to groups, joints and layers. */
  Group: ComponentType<GroupProps>;
  /** Applies the transform that the current pose has for `name`. */
  Joint: ComponentType<JointProps>;
  /** Holds SVG elements, which are valid nowhere else. */
  Layer: ComponentType<LayerProps>;
  /** The SVG path of the light fill at its current level. */
  LightWave: ComponentType;
}

export const RendererContext = createContext<Renderer | null>(null);

export function useRenderer(): Renderer {
  const renderer = useContext(RendererContext);
  if (!renderer) throw new Error('useRenderer requires a StaticCanvas or AnimatedCanvas ancestor');
  return renderer;
}
