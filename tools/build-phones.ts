import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { exportApp } from './expo-cli';

const OUTPUT = '.expo/phone-export';
const PLATFORMS = ['ios', 'android'] as const;

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { assets: { path: string }[] }>;
}

const digestOf = (path: string) => createHash('sha256').update(readFileSync(path)).digest('hex');

exportApp(PLATFORMS, OUTPUT);

// Whatever a bundle lacks, a phone with no signal cannot get.
const models = readdirSync('generated/models').map((name) => join('generated/models', name));
const { fileMetadata }: ExportMetadata = JSON.parse(readFileSync(join(OUTPUT, 'metadata.json'), 'utf8'));
for (const platform of PLATFORMS) {
  const carried = new Set(fileMetadata[platform].assets.map(({ path }) => digestOf(join(OUTPUT, path))));
  const lacking = ['generated/venues.db', ...models].filter((path) => !carried.has(digestOf(path)));
  if (lacking.length > 0) throw new Error(`The ${platform} bundle lacks ${lacking.join(', ')}`);
  console.log(`The ${platform} bundle carries the venue database and all ${models.length} models`);
}
