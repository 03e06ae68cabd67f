import { BufferGeometry, Float32BufferAttribute, Mesh, Uint8BufferAttribute } from 'three';
import { MeshoptDecoder } from 'three/addons/libs/meshopt_decoder.module.js';
import { GLTFLoader } from 'three/addons/loaders/GLTFLoader.js';
import { Shapes, type Triangles } from './shapes';

export function geometryOf({ positions, paints, patterns, indices }: Triangles): BufferGeometry {
  return new BufferGeometry()
    .setAttribute('position', new Float32BufferAttribute(positions, 3))
    .setAttribute('paint', new Uint8BufferAttribute(paints, 4, true))
    .setAttribute('pattern', new Float32BufferAttribute(patterns, 4))
    .setIndex(indices);
}

/** A node's vertices are an unbroken stretch of those that it shares. */
function append(triangles: Triangles, { geometry, scale, userData }: Mesh): void {
  const [steps, paints, patterns] = ['position', '_paint', '_pattern'].map((name) =>
    geometry.getAttribute(name),
  );
  const indices = geometry.index?.array ?? [];
  const shift = triangles.positions.length / 3 - indices[0];
  let last = 0;
  for (const index of indices) {
    triangles.indices.push(index + shift);
    last = Math.max(last, index);
  }
  const step: number = userData.patternStep;
  for (let index = indices[0]; index <= last; index++) {
    triangles.positions.push(
      steps.getX(index) * scale.x,
      steps.getY(index) * scale.y,
      steps.getZ(index) * scale.z,
    );
    for (let part = 0; part < 4; part++) {
      triangles.paints.push(paints.array[4 * index + part]);
      triangles.patterns.push(patterns.array[4 * index + part] * (part < 2 ? step : 1));
    }
  }
}

/** The model's parts, merged so that each pass is one draw call. */
export async function readShapes(bytes: ArrayBuffer): Promise<Shapes> {
  const { scene } = await new GLTFLoader().setMeshoptDecoder(MeshoptDecoder).parseAsync(bytes, '');
  const shapes = new Shapes();
  for (const node of scene.children) {
    if (node instanceof Mesh) append(shapes.trianglesOf(node.userData.pass), node);
  }
  return shapes;
}
