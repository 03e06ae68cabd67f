import { BufferAttribute, BufferGeometry, Float32BufferAttribute, Mesh, Uint8BufferAttribute } from 'three';
import { MeshoptDecoder } from 'three/addons/libs/meshopt_decoder.module.js';
import { GLTFLoader } from 'three/addons/loaders/GLTFLoader.js';
import { mergeGeometries } from 'three/addons/utils/BufferGeometryUtils.js';
import type { Pass, Triangles } from './shapes';

export function geometryOf({ positions, paints, patterns, indices }: Triangles): BufferGeometry {
  return new BufferGeometry()
    .setAttribute('position', new Float32BufferAttribute(positions, 3))
    .setAttribute('paint', new Uint8BufferAttribute(paints, 4, true))
    .setAttribute('pattern', new Float32BufferAttribute(patterns, 4))
    .setIndex(indices);
}

function inMetres({ geometry, scale }: Mesh): BufferGeometry {
  const steps = geometry.getAttribute('position');
  const position = new BufferAttribute(new Float32Array(3 * steps.count), 3);
  for (let index = 0; index < steps.count; index++) {
    position.setXYZ(
      index,
      steps.getX(index) * scale.x,
      steps.getY(index) * scale.y,
      steps.getZ(index) * scale.z,
    );
  }
  return new BufferGeometry()
    .setAttribute('position', position)
    .setAttribute('paint', geometry.getAttribute('_paint'))
    .setAttribute('pattern', geometry.getAttribute('_pattern'))
    .setIndex(geometry.index);
}

/** The model's parts, merged so that each pass is one draw call. */
export async function readGeometries(bytes: ArrayBuffer): Promise<[Pass, BufferGeometry][]> {
  const { scene } = await new GLTFLoader().setMeshoptDecoder(MeshoptDecoder).parseAsync(bytes, '');
  const parts = new Map<Pass, BufferGeometry[]>();
  for (const node of scene.children) {
    const pass: Pass = node.userData.pass;
    if (node instanceof Mesh) parts.set(pass, [...(parts.get(pass) ?? []), inMetres(node)]);
  }
  return [...parts].map(([pass, geometries]) => [pass, mergeGeometries(geometries)]);
}
