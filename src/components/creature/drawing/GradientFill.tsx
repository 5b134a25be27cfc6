import { useId, type ReactNode } from 'react';
import { Defs, G, LinearGradient, RadialGradient, Stop } from 'react-native-svg';

import type { Paint } from './paints';

interface GradientFillProps {
  paint: Paint;
  /** Rounds the corners of the shapes with an outline of this width, in the same paint. */
  strokeWidth?: number;
  children: ReactNode;
}

/** Fills each shape in `children` with `paint`. */
export function GradientFill({
  paint: { geometry, stops },
  strokeWidth,
  children,
}: GradientFillProps) {
  const gradientId = useId();
  const fill = `url(#${gradientId})`;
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
      <G
        fill={fill}
        stroke={strokeWidth ? fill : undefined}
        strokeWidth={strokeWidth}
        strokeLinejoin="round"
      >
        {children}
      </G>
    </>
  );
}
