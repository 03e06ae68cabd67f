import type { Vec3 } from '@/domain/geometry/vector';
import type { Pass } from '@/scene/venue/shapes';
import { WebIO } from '@gltf-transform/core';
import { EXTMeshoptCompression, KHRMeshQuantization } from '@gltf-transform/extensions';
import { MeshoptDecoder } from 'meshoptimizer';
import { times } from 'remeda';
import type { PartKind } from './parts';

export interface ModelPart {
  kind: PartKind;
  pass: Pass;
  triangles: [Vec3, Vec3, Vec3][];
}

/** A built model's triangles in metres, for checking it against the geometry that it came from. */
export async function readModel(bytes: Uint8Array): Promise<ModelPart[]> {
  await MeshoptDecoder.ready;
  const document = await new WebIO()
    .registerExtensions([KHRMeshQuantization, EXTMeshoptCompression])
    .registerDependencies({ 'meshopt.decoder': MeshoptDecoder })
    .readBinary(bytes);
  return document
    .getRoot()
    .listNodes()
    .map((node): ModelPart => {
      const primitive = node.getMesh()?.listPrimitives()[0];
      const steps = primitive?.getAttribute('POSITION')?.getArray() ?? [];
      const [stepM] = node.getScale();
      const cornerOf = (index: number): Vec3 => [
        steps[3 * index] * stepM,
        steps[3 * index + 1] * stepM,
        steps[3 * index + 2] * stepM,
      ];
      const corners = Array.from(primitive?.getIndices()?.getArray() ?? [], cornerOf);
      return {
        ...(node.getExtras() as Pick<ModelPart, 'kind' | 'pass'>),
        triangles: times(corners.length / 3, (nth) => [
          corners[3 * nth],
          corners[3 * nth + 1],
          corners[3 * nth + 2],
        ]),
      };
    });
}
