import { Circle, G, Line, Path, Rect } from 'react-native-svg';
import { formatMetres } from '@/domain/format';
import { between, distance, toDegrees, type Vec2 } from '@/domain/geometry/vector';
import { useTheme } from '@/ui/theme';
import { MapText } from './map-text';

const PIN = 'M0 0C-3 -8 -10 -12 -10 -20a10 10 0 0 1 20 0C10 -12 3 -8 0 0z';
const FIGURE = { width: 54, height: 20 };

/** Room for four digits. */
const DISC_RADIUS_EM = 1.2;

/** The figure keeps this near the pin, so that it stays on screen when the target does not. */
const FIGURE_REACH_POINTS = 110;

interface Props {
  seat: Vec2;
  target: Vec2;
  distanceM: number;
  /** Where the chairs show their numbers, the pin becomes a disc that bears its own. */
  number: { text: string; size: number } | null;
}

/** The pin, and a dimension line from it to the target. */
export function PinLayer({ seat, target, distanceM, number }: Props) {
  const { marker, paper } = useTheme().colours;
  const length = distance(seat, target);
  const turnDeg = toDegrees(Math.atan2(target[1] - seat[1], target[0] - seat[0]));
  const middle = between(seat, target, Math.min(0.6, FIGURE_REACH_POINTS / length));
  return (
    <>
      <G transform={`translate(${seat.join(' ')}) rotate(${turnDeg})`} stroke={marker} strokeWidth={1.25}>
        <Line x2={length} />
        <Path d={`M${length - 4} 5l8 -10`} strokeWidth={2} />
      </G>
      {length > 1.4 * FIGURE.width && (
        <>
          <Rect
            x={middle[0] - FIGURE.width / 2}
            y={middle[1] - FIGURE.height / 2}
            {...FIGURE}
            fill={paper}
            stroke={marker}
          />
          <MapText at={middle} size={14} colour={marker}>
            {formatMetres(distanceM)}
          </MapText>
        </>
      )}
      <G testID="map-pin" transform={`translate(${seat.join(' ')})`}>
        {number ? (
          <>
            <Circle r={DISC_RADIUS_EM * number.size} fill={marker} stroke={paper} strokeWidth={1.5} />
            <MapText at={[0, 0]} size={number.size} colour={paper}>
              {number.text}
            </MapText>
          </>
        ) : (
          <>
            <Path d={PIN} fill={marker} stroke={paper} strokeWidth={1.5} />
            <Circle cy={-20} r={3.5} fill={paper} />
          </>
        )}
      </G>
    </>
  );
}
