import Svg, { Path, Polygon } from 'react-native-svg';
import { range } from 'remeda';
import { boundsOf, centroidOf, rayToOutline } from '@/domain/geometry/polygon';
import { forwardOf, move } from '@/domain/geometry/vector';
import type { VenueSummary } from '@/domain/venue/model';
import { useTheme } from '@/ui/theme';

const SIZE = 56;
const AISLE_COUNT = 24;

/** Home plate, then first, second and third base, 90 feet apart. */
const DIAMOND = '0,0 19.4,-19.4 0,-38.8 -19.4,-19.4';

/** A venue's plan drawn small: its stands in their seats' colour, ruled as if by aisles, round the floor. */
export function VenuePlan({ venue }: { venue: VenueSummary }) {
  const { colours, dark } = useTheme();
  const { rim, floor, colour } = venue.silhouette;
  const { minX, maxX, minZ, maxZ } = boundsOf(rim);
  const sideM = 1.04 * Math.max(maxX - minX, maxZ - minZ);
  const viewBox = [(minX + maxX - sideM) / 2, (minZ + maxZ - sideM) / 2, sideM, sideM].join(' ');
  const pen = { stroke: colours.cobalt, strokeWidth: sideM / SIZE, strokeLinejoin: 'round' } as const;
  const middle = centroidOf(floor);
  const aisles = range(0, AISLE_COUNT).map((index) => {
    const outward = forwardOf((360 * (index + 0.5)) / AISLE_COUNT);
    return `M${middle}L${move(middle, outward, rayToOutline(middle, outward, rim))}`;
  });
  return (
    <Svg aria-hidden width={SIZE} height={SIZE} viewBox={viewBox}>
      <Polygon points={rim.join(' ')} fill={colour} fillOpacity={dark ? 0.55 : 0.28} {...pen} />
      <Path d={aisles.join('')} {...pen} strokeWidth={pen.strokeWidth / 2} strokeOpacity={0.6} />
      <Polygon points={floor.join(' ')} fill={colours.paper} {...pen} />
      {venue.kind === 'baseball' && <Polygon points={DIAMOND} fill="none" {...pen} />}
    </Svg>
  );
}
