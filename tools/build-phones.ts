import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { bundledPaths } from './compiled-venues';
import { exportApp } from './expo-cli';

const OUTPUT = '.expo/phone-export';
const PLATFORMS = ['ios', 'android'] as const;

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { assets: { path: string }[] }>;
}

const digestOf = (path: string) => createHash('sha256').update(readFileSync(path)).digest('hex');

exportApp(PLATFORMS, OUTPUT);

// Whatever a bundle lacks, a phone with no signal cannot get.
const { fileMetadata }: ExportMetadata = JSON.parse(readFileSync(join(OUTPUT, 'metadata.json'), 'utf8'));
for (const platform of PLATFORMS) {
  const carried = new Set(fileMetadata[platform].assets.map(({ path }) => digestOf(join(OUTPUT, path))));
  const lacking = bundledPaths().filter((path) => !carried.has(digestOf(path)));
  if (lacking.length > 0) throw new Error(`The ${platform} bundle lacks ${lacking.join(', ')}`);
  console.log(`The ${platform} bundle carries all ${bundledPaths().length} databases and models`);
}
