import { Path } from 'react-native-svg';

import { WHITE } from './appearance';

interface StrokeProps {
  path: string;
  width: number;
  color?: string;
  opacity?: number;
}

/** An unfilled line with round ends. */
export function Stroke({ path, width, color = WHITE, opacity = 1 }: StrokeProps) {
  return (
    <Path
      d={path}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeOpacity={opacity}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
