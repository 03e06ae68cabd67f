import { Group, type Object3D } from 'three';
import type { Vec3 } from '../../domain/geometry/vector';
import type { House } from '../../domain/venue/house';
import type { Lighting } from './lighting';

export interface VenueModel {
  object: Object3D;
  update(house: House, eye: Vec3, lighting: Lighting): void;
  dispose(): void;
}

export async function loadVenueModel(bytes: ArrayBuffer, house: House): Promise<VenueModel> {
  return { object: new Group(), update() {}, dispose() {} };
}
