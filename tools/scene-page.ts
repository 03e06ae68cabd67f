import { build } from 'esbuild';
import { join } from 'node:path';

/** The page can run its own script and the mesh decoder, and can reach nothing. */
const POLICY = "default-src 'none'; script-src 'unsafe-inline' 'wasm-unsafe-eval'; style-src 'unsafe-inline'";

const STYLE = `
html, body { margin: 0; height: 100%; overflow: hidden; background: #081633; }
canvas { display: block; width: 100%; height: 100%; object-fit: cover; touch-action: none; cursor: grab;
  outline: none; -webkit-user-select: none; user-select: none; -webkit-tap-highlight-color: transparent; }
canvas:active { cursor: grabbing; }
canvas:focus-visible { outline: 2px solid #8fb2ff; outline-offset: -2px; }`;

/** The whole scene as one HTML document. */
export async function buildScenePage(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [join(__dirname, '../src/scene/main.ts')],
    bundle: true,
    minify: true,
    format: 'iife',
    target: 'safari16.4',
    write: false,
  });
  return [
    '<!doctype html><html lang="en"><head><meta charset="utf-8"><title>3D</title>',
    `<meta http-equiv="Content-Security-Policy" content="${POLICY}">`,
    '<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">',
    `<style>${STYLE}</style></head><body><script>${outputFiles[0].text}</script></body></html>`,
  ].join('');
}
