import { Group, Mesh, type BufferGeometry, type Object3D, type ShaderMaterial } from 'three';
import type { Vec3 } from '../../domain/geometry/vector';
import type { House } from '../../domain/venue/house';
import { addAisles } from './aisles';
import { addChairs } from './chairs';
import { geometryOf, readGeometries } from './geometry';
import { createGrain } from './grain';
import { createLightingUniforms, type Lighting } from './lighting';
import { materialsOf } from './materials';
import { createAtlas } from './pictures/atlas';
import { addPlatform } from './platform';
import { prismOf, Shapes, spanOf, type Pass } from './shapes';
import { addShowLights } from './show-lights';
import { addSky } from './sky';

export interface VenueModel {
  object: Object3D;
  /** Adds what depends on the seat, the stage set-up and the time. It redoes only what has changed. */
  update(house: House, eye: Vec3, lighting: Lighting): void;
  dispose(): void;
}

const RENDER_ORDER: Record<Pass, number> = { opaque: 6, picture: 7, sheer: 10, glow: 11 };
/** Leaning, standing up or moving along a seat or two needs no new detail. */
const SAME_PLACE_M = 1.5;

/** Meshes that are replaced together. */
function createLayer(materials: Record<Pass, ShaderMaterial>) {
  const group = new Group();
  let meshes: Mesh[] = [];
  const show = (geometries: [Pass, BufferGeometry][]) => {
    for (const mesh of meshes) mesh.removeFromParent().geometry.dispose();
    meshes = geometries.map(([pass, geometry]) =>
      Object.assign(new Mesh(geometry, materials[pass]), {
        renderOrder: RENDER_ORDER[pass],
        frustumCulled: false,
      }),
    );
    for (const mesh of meshes) group.add(mesh);
  };
  const draw = (shapes: Shapes) =>
    show([...shapes.passes].map(([pass, triangles]) => [pass, geometryOf(triangles)]));
  return { group, show, draw };
}

function furnitureOf(house: House, eye: Vec3, lighting: Lighting): Shapes {
  const shapes = new Shapes(lighting.opennessAt);
  addChairs(shapes, house, eye);
  addAisles(shapes, house, eye);
  for (const { kind, outline, deckY } of house.platforms) {
    // A runway ends inside the stages that it joins, so its deck lies just under theirs.
    addPlatform(shapes, prismOf(outline, 0, kind === 'runway' ? deckY - 0.03 : deckY));
  }
  return shapes;
}

function airOf(house: House, eye: Vec3, lighting: Lighting): Shapes {
  const shapes = new Shapes();
  addSky(shapes, lighting);
  addShowLights(shapes, house, eye, lighting);
  return shapes;
}

export async function loadVenueModel(bytes: ArrayBuffer, { venue, layout }: House): Promise<VenueModel> {
  const geometries = await readGeometries(bytes);
  const lights = createLightingUniforms();
  const textures = { atlas: createAtlas(layout.stage !== null), grain: createGrain() };
  const materials = materialsOf(venue, lights, textures);
  const layers = [createLayer(materials), createLayer(materials), createLayer(materials)];
  const [building, furniture, air] = layers;
  building.show(geometries);

  let shown: { house: House; eye: Vec3; lighting: Lighting } | null = null;
  return {
    object: new Group().add(...layers.map(({ group }) => group)),
    update(house, eye, lighting) {
      const here = shown && spanOf(shown.eye, eye) < SAME_PLACE_M ? shown : null;
      if (here?.house !== house) furniture.draw(furnitureOf(house, eye, lighting));
      if (here?.lighting !== lighting) air.draw(airOf(house, eye, lighting));
      lights.set(lighting);
      shown = { house, eye: here?.eye ?? eye, lighting };
    },
    dispose() {
      for (const layer of layers) layer.show([]);
      for (const resource of [lights, ...Object.values(textures), ...Object.values(materials)])
        resource.dispose();
    },
  };
}
