import type { ReactElement } from 'react';
import Svg, { Circle } from 'react-native-svg';

import { View } from '@/platform/view';

import { useColours } from '../theme';

const SIZE = 76;
const STROKE = 10;
const CENTRE = SIZE / 2;
const RADIUS = CENTRE - STROKE / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

/** Fills clockwise from the top. Its figure stands beside it as text. */
export function Ring({ label, percent }: { label: string; percent: number }): ReactElement {
  const { sunken, ink } = useColours();
  const circle = { cx: CENTRE, cy: CENTRE, r: RADIUS, fill: 'none', strokeWidth: STROKE };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Svg width={SIZE} height={SIZE}>
        <Circle {...circle} stroke={sunken} />
        <Circle
          {...circle}
          stroke={ink}
          strokeDasharray={[(CIRCUMFERENCE * percent) / 100, CIRCUMFERENCE]}
          transform={`rotate(-90 ${CENTRE} ${CENTRE})`}
        />
      </Svg>
    </View>
  );
}
