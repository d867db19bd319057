import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { LOGO } from './logo-shapes';

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={24} fill={LOGO.backgroundColor} />
      {LOGO.shapes.map(({ path, color }) => (
        <Path
          key={path}
          d={path}
          fill={color}
          stroke={color}
          strokeWidth={LOGO.cornerStrokeWidth}
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}
