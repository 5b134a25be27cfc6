import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import type { FigurePose } from './figurePose';
import { GRID_CENTER, GRID_SIZE, type GridPoint, type PartTransform } from './geometry';
import { createLightWavePath } from './lightWave';
import {
  RendererContext,
  type GroupProps,
  type JointProps,
  type LayerProps,
  type Renderer,
} from './RendererContext';

interface AnimatedFrame {
  pose: DerivedValue<FigurePose>;
  lightSurfaceY: DerivedValue<number>;
  pointsPerUnit: number;
}

const AnimatedFrameContext = createContext<AnimatedFrame | null>(null);

const AnimatedPath = Animated.createAnimatedComponent(Path);

function useAnimatedFrame(): AnimatedFrame {
  const frame = useContext(AnimatedFrameContext);
  if (!frame) throw new Error('useAnimatedFrame requires an AnimatedCanvas ancestor');
  return frame;
}

/** A view transforms about its center, so `pivot` is moved there and back. */
function createViewStyle(transform: PartTransform, pivot: GridPoint, pointsPerUnit: number) {
  'worklet';
  const pivotX = (pivot[0] - GRID_CENTER[0]) * pointsPerUnit;
  const pivotY = (pivot[1] - GRID_CENTER[1]) * pointsPerUnit;
  return {
    opacity: transform.opacity ?? 1,
    transform: [
      { translateX: pivotX + (transform.x ?? 0) * pointsPerUnit },
      { translateY: pivotY + (transform.y ?? 0) * pointsPerUnit },
      { rotate: `${(transform.rotation ?? 0).toFixed(3)}deg` },
      { scaleX: transform.scaleX ?? 1 },
      { scaleY: transform.scaleY ?? 1 },
      { translateX: -pivotX },
      { translateY: -pivotY },
    ],
  };
}

function Group({ transform, pivot = GRID_CENTER, children }: GroupProps) {
  const style = createViewStyle(transform, pivot, useAnimatedFrame().pointsPerUnit);
  return <View style={[StyleSheet.absoluteFill, style]}>{children}</View>;
}

function Joint({ name, pivot = GRID_CENTER, children }: JointProps) {
  const { pose, pointsPerUnit } = useAnimatedFrame();
  const style = useAnimatedStyle(() =>
    createViewStyle(pose.get()[name] ?? {}, pivot, pointsPerUnit),
  );
  return <Animated.View style={[StyleSheet.absoluteFill, style]}>{children}</Animated.View>;
}

/** Each layer is a bitmap on iOS, so it covers only `bounds`. `Svg` needs whole-point sizes. */
function Layer({ bounds, children }: LayerProps) {
  const { pointsPerUnit } = useAnimatedFrame();
  const left = Math.floor(bounds[0] * pointsPerUnit);
  const top = Math.floor(bounds[1] * pointsPerUnit);
  const width = Math.ceil(bounds[2] * pointsPerUnit) - left;
  const height = Math.ceil(bounds[3] * pointsPerUnit) - top;
  const viewBox = [left, top, width, height].map((points) => points / pointsPerUnit).join(' ');
  return (
    <View style={[styles.layer, { left, top }]}>
      <Svg width={width} height={height} viewBox={viewBox}>
        {children}
      </Svg>
    </View>
  );
}

function LightWave() {
  const { lightSurfaceY } = useAnimatedFrame();
  const animatedProps = useAnimatedProps(() => ({ d: createLightWavePath(lightSurfaceY.get()) }));
  return <AnimatedPath animatedProps={animatedProps} />;
}

const animatedRenderer: Renderer = { Group, Joint, Layer, LightWave };

interface AnimatedCanvasProps extends Omit<AnimatedFrame, 'pointsPerUnit'> {
  size: number;
  children: ReactNode;
}

/**
 * Draws a changing pose. An animated SVG prop redraws its whole SVG on the CPU on iOS, so joints
 * are views that move static SVG layers. Only a change of `lightSurfaceY` redraws a layer.
 */
export function AnimatedCanvas({ size, pose, lightSurfaceY, children }: AnimatedCanvasProps) {
  const frame = useMemo(
    () => ({ pose, lightSurfaceY, pointsPerUnit: size / GRID_SIZE }),
    [pose, lightSurfaceY, size],
  );
  return (
    <View style={{ width: size, height: size }}>
      <RendererContext value={animatedRenderer}>
        <AnimatedFrameContext value={frame}>{children}</AnimatedFrameContext>
      </RendererContext>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute' },
});
