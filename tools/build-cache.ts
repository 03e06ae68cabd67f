import { build } from 'esbuild';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';

type Content = string | Uint8Array;

export const hashOf = (...inputs: Content[]) =>
  inputs.reduce((hash, input) => hash.update(input), createHash('sha256')).digest('hex');

export const hashOfFolder = (folder: string) =>
  hashOf(
    ...readdirSync(folder, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((entry) => readFileSync(join(entry.parentPath, entry.name))),
  );

/** Changes with a module, with the project's code that it imports, and with the installed libraries. */
export async function hashOfModule(path: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [path],
    bundle: true,
    packages: 'external',
    platform: 'node',
    write: false,
  });
  return hashOf(outputFiles[0].contents, readFileSync('package-lock.json'));
}

/** By a rename, so that a running dev server never reads half a file. */
function write(path: string, content: Content) {
  mkdirSync(dirname(path), { recursive: true });
  const draft = `${path}.${process.pid}`;
  writeFileSync(draft, content);
  renameSync(draft, path);
}

/** Makes a file, unless it was last made from inputs with this hash. */
export async function ensure(path: string, hash: string, make: () => Content | Promise<Content>) {
  const stamp = join('generated/stamps', `${basename(path)}.hash`);
  if (existsSync(path) && existsSync(stamp) && readFileSync(stamp, 'utf8') === hash) return;
  write(path, await make());
  write(stamp, hash);
}
