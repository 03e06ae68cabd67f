interface GlMeter {
  calls: number;
  triangles: number;
  /** Counts draws without passing them on, which spares software GL the work. */
  isCountingOnly: boolean;
  /** The size of every buffer, texture and renderbuffer that is alive. */
  bytes: Map<unknown, number>;
}

declare global {
  interface Window {
    glMeter: GlMeter;
  }
}

/** Runs in the page before its script, and counts what it asks of WebGL. */
export function installGlMeter() {
  const meter: GlMeter = (window.glMeter = {
    calls: 0,
    triangles: 0,
    isCountingOnly: false,
    bytes: new Map(),
  });
  const methods = WebGL2RenderingContext.prototype;
  function watch<Given extends unknown[] = number[]>(
    name: keyof WebGL2RenderingContext,
    note: (gl: WebGL2RenderingContext, given: Given) => void,
  ) {
    const real = Reflect.get(methods, name) as (...given: Given) => unknown;
    Reflect.set(methods, name, function (this: WebGL2RenderingContext, ...given: Given) {
      note(this, given);
      return meter.isCountingOnly && name.startsWith('draw') ? undefined : real.apply(this, given);
    });
  }
  function drew(vertexCount: number) {
    meter.calls++;
    meter.triangles += vertexCount / 3;
  }
  const sized = (gl: WebGL2RenderingContext, binding: number, bytes: number) =>
    meter.bytes.set(gl.getParameter(binding), bytes);

  watch('drawArrays', (_, given) => drew(given[2]));
  watch('drawElements', (_, given) => drew(given[1]));
  watch('drawArraysInstanced', (_, given) => drew(given[2] * given[3]));
  watch('drawElementsInstanced', (_, given) => drew(given[1] * given[4]));
  watch<[number, ArrayBufferView]>('bufferData', (gl, [target, data]) =>
    sized(
      gl,
      target === gl.ARRAY_BUFFER ? gl.ARRAY_BUFFER_BINDING : gl.ELEMENT_ARRAY_BUFFER_BINDING,
      data.byteLength,
    ),
  );
  watch('texStorage2D', (gl, [, levels, , width, height]) =>
    sized(gl, gl.TEXTURE_BINDING_2D, Math.ceil(4 * width * height * (levels > 1 ? 4 / 3 : 1))),
  );
  watch('renderbufferStorage', (gl, [, , width, height]) =>
    sized(gl, gl.RENDERBUFFER_BINDING, 4 * width * height),
  );
  watch('renderbufferStorageMultisample', (gl, [, samples, , width, height]) =>
    sized(gl, gl.RENDERBUFFER_BINDING, 4 * samples * width * height),
  );
  for (const name of ['deleteBuffer', 'deleteTexture', 'deleteRenderbuffer'] as const) {
    watch<[unknown]>(name, (_, [resource]) => meter.bytes.delete(resource));
  }
}
