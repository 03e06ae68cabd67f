const { transformSync } = require('esbuild');

/** Babel's preset lowers the code for Hermes, which slows the sweeps over every venue several times. */
exports.process = (source, path) =>
  transformSync(source, {
    loader: path.endsWith('.ts') ? 'ts' : 'js',
    format: 'cjs',
    supported: { 'dynamic-import': false },
    sourcefile: path,
    sourcemap: true,
  });
