import {
  BufferAttribute,
  BufferGeometry,
  DynamicDrawUsage,
  InterleavedBuffer,
  InterleavedBufferAttribute,
  Mesh,
  Sphere,
  type Material,
} from 'three';

/**
 * One draw call whose vertices are written afresh for each picture, into buffers that never grow. Software GL
 * pays about 15 µs an instance, which rules out instancing for a crowd.
 */
export function createBatch(
  material: Material,
  sizes: Record<string, number>,
  maxVertices: number,
  maxTriangles: number,
) {
  const stride = Object.values(sizes).reduce((sum, size) => sum + size);
  const vertices = new Float32Array(maxVertices * stride);
  const indices = new Uint32Array(3 * maxTriangles);
  const buffer = new InterleavedBuffer(vertices, stride).setUsage(DynamicDrawUsage);
  const index = new BufferAttribute(indices, 1).setUsage(DynamicDrawUsage);
  const geometry = new BufferGeometry().setIndex(index);
  let offset = 0;
  for (const [name, size] of Object.entries(sizes)) {
    geometry.setAttribute(name, new InterleavedBufferAttribute(buffer, size, offset));
    offset += size;
  }
  // Without one, three would measure the whole buffer in order to sort the mesh.
  geometry.boundingSphere = new Sphere();
  const mesh = new Mesh(geometry, material);
  mesh.frustumCulled = false;

  return {
    mesh,
    vertices,
    indices,
    commit(floatCount: number, indexCount: number) {
      mesh.visible = indexCount > 0;
      geometry.setDrawRange(0, indexCount);
      markWritten(buffer, floatCount);
      markWritten(index, indexCount);
    },
  };
}

function markWritten(buffer: BufferAttribute | InterleavedBuffer, count: number) {
  buffer.clearUpdateRanges();
  buffer.addUpdateRange(0, count);
  buffer.needsUpdate = true;
}
