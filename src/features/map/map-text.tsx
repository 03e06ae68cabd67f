import { Text } from 'react-native-svg';
import type { Vec2 } from '@/domain/geometry/vector';
import { useFigureFace } from '@/ui/figure-font';

interface Props {
  /** The middle of the text. */
  at: Vec2;
  size: number;
  colour: string;
  children: string;
}

export function MapText({ at, size, colour, children }: Props) {
  const face = useFigureFace();
  return (
    <Text x={at[0]} y={at[1] + 0.35 * size} textAnchor="middle" fontSize={size} fill={colour} {...face}>
      {children}
    </Text>
  );
}
