import { NAKED_EYE } from '@/domain/sight/optics';
import type { Place } from '@/domain/venue/block';
import { openHouse, type House } from '@/domain/venue/house';
import type { SceneView } from '@/scene/messages';
import { SCENE_PAGE } from '@generated/scene-page';
import { test as base } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { PNG } from 'pngjs';
import { compiledVenue } from '../../tools/compiled-venues';
import { openScene, type SceneDriver } from '../../tools/scene-driver';
import { SEATED, STANDING } from '../fixtures/tiny-house';
import { installGlMeter } from './gl-meter';

export const test = base.extend<{ scene: SceneDriver }>({
  async scene({ page }, provide) {
    await page.evaluate(installGlMeter);
    await provide(await openScene(page, SCENE_PAGE));
  },
});

export function housesOf(venueId: string): House[] {
  const venue = compiledVenue(venueId);
  return venue.layouts.map((layout) => openHouse(venue, layout));
}

export const builtModelOf = ({ layout }: House) => readFileSync(`generated/models/${layout.modelAsset}`);

export const viewFrom = (house: House, place: Place, power = 1): SceneView => ({
  place,
  viewer: house.layout.stage ? STANDING : SEATED,
  optics: { ...NAKED_EYE, power },
});

export const decode = (dataUrl: string) => PNG.sync.read(Buffer.from(dataUrl.split(',')[1], 'base64'));
