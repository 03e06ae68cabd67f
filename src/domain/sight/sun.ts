import { getPosition } from 'suncalc';
import { toRadians, type Vec3 } from '../geometry/vector';
import type { Site } from '../venue/model';

/** The unit vector toward the sun. Its y is negative while the sun is down. */
export function sunDirectionAt(site: Site, at: Date): Vec3 {
  const { azimuth, altitude } = getPosition(at, site.latitudeDeg, site.longitudeDeg);
  const turn = toRadians(azimuth - site.bearingDeg);
  const rise = toRadians(altitude);
  return [Math.sin(turn) * Math.cos(rise), Math.sin(rise), -Math.cos(turn) * Math.cos(rise)];
}
