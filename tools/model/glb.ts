import { Document, WebIO, type TypedArray } from '@gltf-transform/core';
import { EXTMeshoptCompression, KHRMeshQuantization } from '@gltf-transform/extensions';
import { MeshoptEncoder } from 'meshoptimizer';
import { groupBy } from 'remeda';
import type { Parts } from './parts';
import { poolOf, stepsOf } from './vertex-pool';

/** One node for each kind and pass, both named in its `extras`. Nodes of one scale share their vertices. */
export async function glbOf(parts: Parts): Promise<Uint8Array> {
  const document = new Document();
  document.createExtension(KHRMeshQuantization).setRequired(true);
  document.createExtension(EXTMeshoptCompression).setRequired(true);
  const buffer = document.createBuffer();
  const scene = document.createScene();
  document.getRoot().setDefaultScene(scene);
  const accessorOf = (type: 'SCALAR' | 'VEC3' | 'VEC4', array: TypedArray) =>
    document.createAccessor().setType(type).setArray(array).setBuffer(buffer);

  const pieces = [...parts.byKind].flatMap(([kind, { passes }]) =>
    [...passes].map(([pass, triangles]) => ({ kind, pass, triangles, steps: stepsOf(triangles) })),
  );
  for (const group of Object.values(groupBy(pieces, ({ steps }) => JSON.stringify(steps)))) {
    const { stepM, patternStep } = group[0].steps;
    const pool = poolOf(group.map(({ triangles }) => triangles));
    const position = accessorOf('VEC3', pool.positions);
    const paint = accessorOf('VEC4', pool.paints).setNormalized(true);
    const pattern = accessorOf('VEC4', pool.patterns);
    group.forEach(({ kind, pass }, nth) => {
      const primitive = document
        .createPrimitive()
        .setAttribute('POSITION', position)
        .setAttribute('_PAINT', paint)
        .setAttribute('_PATTERN', pattern)
        .setIndices(accessorOf('SCALAR', new Uint32Array(pool.indices[nth])));
      const node = document.createNode().setMesh(document.createMesh().addPrimitive(primitive));
      scene.addChild(node.setScale([stepM, stepM, stepM]).setExtras({ kind, pass, patternStep }));
    });
  }

  await MeshoptEncoder.ready;
  return new WebIO()
    .registerExtensions([KHRMeshQuantization, EXTMeshoptCompression])
    .registerDependencies({ 'meshopt.encoder': MeshoptEncoder })
    .writeBinary(document);
}
