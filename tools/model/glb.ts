import { Document, WebIO, type TypedArray } from '@gltf-transform/core';
import { EXTMeshoptCompression, KHRMeshQuantization } from '@gltf-transform/extensions';
import { MeshoptEncoder } from 'meshoptimizer';
import type { Parts } from './parts';

/** Positions are 16-bit multiples of this, or of a doubling of it for a part that reaches past 256 m. */
const FINEST_STEP_M = 1 / 128;
/** Rounding u and v to a binary fraction empties their low bytes, which then compress to nothing. */
const UV_STEPS = 1024;

function stepFor(positions: number[]): number {
  const reachM = positions.reduce((most, value) => Math.max(most, Math.abs(value)), 0);
  return Math.max(FINEST_STEP_M, 2 ** Math.ceil(Math.log2(reachM / 32767)));
}

/** One node for each kind and pass, both named in its `extras`. */
export async function glbOf(parts: Parts): Promise<Uint8Array> {
  const document = new Document();
  document.createExtension(KHRMeshQuantization).setRequired(true);
  document.createExtension(EXTMeshoptCompression).setRequired(true);
  const buffer = document.createBuffer();
  const scene = document.createScene();
  document.getRoot().setDefaultScene(scene);
  const accessorOf = (type: 'SCALAR' | 'VEC3' | 'VEC4', array: TypedArray) =>
    document.createAccessor().setType(type).setArray(array).setBuffer(buffer);

  for (const [kind, shapes] of parts.byKind) {
    for (const [pass, { positions, paints, patterns, indices }] of shapes.passes) {
      const stepM = stepFor(positions);
      const Indices = positions.length / 3 < 0xffff ? Uint16Array : Uint32Array;
      const primitive = document
        .createPrimitive()
        .setAttribute(
          'POSITION',
          accessorOf('VEC3', new Int16Array(positions.map((metres) => Math.round(metres / stepM)))),
        )
        .setAttribute('_PAINT', accessorOf('VEC4', new Uint8Array(paints)).setNormalized(true))
        .setAttribute(
          '_PATTERN',
          accessorOf(
            'VEC4',
            new Float32Array(patterns.map((value) => Math.round(value * UV_STEPS) / UV_STEPS)),
          ),
        )
        .setIndices(accessorOf('SCALAR', new Indices(indices)));
      const mesh = document.createMesh().addPrimitive(primitive);
      scene.addChild(
        document.createNode().setMesh(mesh).setScale([stepM, stepM, stepM]).setExtras({ kind, pass }),
      );
    }
  }

  await MeshoptEncoder.ready;
  return new WebIO()
    .registerExtensions([KHRMeshQuantization, EXTMeshoptCompression])
    .registerDependencies({ 'meshopt.encoder': MeshoptEncoder })
    .writeBinary(document);
}
