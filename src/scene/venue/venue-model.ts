import { Group, Mesh, type Object3D, type ShaderMaterial } from 'three';
import { distance3, type Vec3 } from '../../domain/geometry/vector';
import type { House } from '../../domain/venue/house';
import { addDownlights } from './downlights';
import { furnitureOf, SAME_PLACE_M } from './furniture';
import { geometryOf, readShapes } from './geometry';
import { createGrain } from './grain';
import { createLightingUniforms, type Lighting } from './lighting';
import { materialsOf } from './materials';
import { createAtlas } from './pictures/atlas';
import { Shapes, type Pass } from './shapes';
import { addShowLights } from './show-lights';
import { addSky } from './sky';
import { addSkyline } from './skyline';

interface VenueModel {
  object: Object3D;
  /** Adds what depends on the seat, the stage set-up and the time. It redoes only what has changed. */
  update(house: House, eye: Vec3, lighting: Lighting): void;
  dispose(): void;
}

const RENDER_ORDER: Record<Pass, number> = { oneSided: 6, opaque: 6, picture: 7, glow: 10, sheer: 11 };

/** Meshes that are replaced together. */
function createLayer(materials: Record<Pass, ShaderMaterial>) {
  const group = new Group();
  let meshes: Mesh[] = [];
  const draw = (shapes: Shapes) => {
    for (const mesh of meshes) mesh.removeFromParent().geometry.dispose();
    meshes = [...shapes.passes].map(([pass, triangles]) =>
      Object.assign(new Mesh(geometryOf(triangles), materials[pass]), {
        renderOrder: RENDER_ORDER[pass],
        frustumCulled: false,
      }),
    );
    for (const mesh of meshes) group.add(mesh);
  };
  return { group, draw };
}

function airOf(house: House, eye: Vec3, lighting: Lighting): Shapes {
  const shapes = new Shapes();
  addSky(shapes, lighting);
  addSkyline(shapes, house, lighting);
  addDownlights(shapes, house, eye);
  addShowLights(shapes, house, eye, lighting);
  return shapes;
}

export async function loadVenueModel(bytes: ArrayBuffer, house: House): Promise<VenueModel> {
  const shapes = await readShapes(bytes);
  const lights = createLightingUniforms();
  const textures = { atlas: createAtlas(house), grain: createGrain() };
  const materials = materialsOf(house, lights, textures);
  const layers = [createLayer(materials), createLayer(materials), createLayer(materials)];
  const [building, furniture, air] = layers;
  building.draw(shapes);

  let shown: { house: House; eye: Vec3; lighting: Lighting } | null = null;
  return {
    object: new Group().add(...layers.map(({ group }) => group)),
    update(house, eye, lighting) {
      const here = shown && distance3(shown.eye, eye) < SAME_PLACE_M ? shown : null;
      if (here?.house !== house) furniture.draw(furnitureOf(house, eye));
      if (here?.lighting !== lighting) air.draw(airOf(house, eye, lighting));
      lights.set(lighting);
      shown = { house, eye: here?.eye ?? eye, lighting };
    },
    dispose() {
      for (const layer of layers) layer.draw(new Shapes());
      for (const resource of [lights, ...Object.values(textures), ...Object.values(materials)])
        resource.dispose();
    },
  };
}
