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

/** By a rename, so that a running dev server never reads half a file. */
export function write(path: string, content: Content) {
  mkdirSync(dirname(path), { recursive: true });
  const draft = `${path}.${process.pid}`;
  writeFileSync(draft, content);
  renameSync(draft, path);
}

const stampOf = (path: string) => join('generated/stamps', `${basename(path)}.hash`);

/** Whether the file was last made from inputs with this hash. */
export const isFresh = (path: string, hash: string) =>
  existsSync(path) && existsSync(stampOf(path)) && readFileSync(stampOf(path), 'utf8') === hash;

export async function ensure(path: string, hash: string, make: () => Content | Promise<Content>) {
  if (isFresh(path, hash)) return;
  write(path, await make());
  write(stampOf(path), hash);
}
