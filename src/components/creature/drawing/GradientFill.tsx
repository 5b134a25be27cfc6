import { useId, type ReactNode } from 'react';
import { Defs, G, LinearGradient, RadialGradient, Stop } from 'react-native-svg';

import type { Paint } from './paints';

interface GradientFillProps {
  paint: Paint;
  children: ReactNode;
}

/** Fills each shape in `children` with `paint`. */
export function GradientFill({ paint: { geometry, stops }, children }: GradientFillProps) {
  const gradientId = useId();
  const stopElements = stops.map(([offset, color, opacity = 1]) => (
    <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
  ));
  return (
    <>
      <Defs>
        {'r' in geometry ? (
          <RadialGradient id={gradientId} {...geometry}>
            {stopElements}
          </RadialGradient>
        ) : (
          <LinearGradient id={gradientId} {...geometry}>
            {stopElements}
          </LinearGradient>
        )}
      </Defs>
      <G fill={`url(#${gradientId})`}>{children}</G>
    </>
  );
}
