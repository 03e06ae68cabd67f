import { formatAngle, formatMetres, formatPercent, formatPower } from '@/domain/format';
import { readSeat } from '@/domain/seat-text/read';
import { labelOf } from '@/domain/seats/label';
import { pickSeats, queryOfPlace } from '@/domain/seats/pick';
import { selectSeats } from '@/domain/seats/select';
import { readoutsOf } from '@/domain/sight/readouts';
import { postureFor, usualViewer } from '@/domain/sight/viewer';
import type { Place } from '@/domain/venue/block';
import { openHouse, type House } from '@/domain/venue/house';
import type { Layout, Venue } from '@/domain/venue/model';
import { chromium, type Browser } from '@playwright/test';
import { parseArgs } from 'node:util';
import { chromiumOptions } from './chromium';
import { exitWith, fault } from './compiler/fault';
import { layoutFromArgument, venueFromArgument } from './compiler/source-file';
import { buildModel } from './model/build-model';
import { samplePlacesOf } from './sample-places';
import { openScene } from './scene-driver';
import { buildScenePage } from './scene-page';

const USAGE =
  'Usage: npm run -s views -- <id | draft.yaml>… --out <file.png> [--layout id] [--seat "text"]… [--power n]… [--at iso] [--width px] [--see-through]';

const SHEET_WIDTH_PX = 1960;

interface Frame {
  caption: string;
  dataUrl: string;
}

function seatOf(venue: Venue, layout: Layout, text: string): { house: House; place: Place } {
  const reading = readSeat(venue, text, layout);
  if (reading.status !== 'found') return fault(`${text}: ${reading.message.en}`);
  const house = openHouse(venue, reading.layout);
  return { house, place: pickSeats(house, reading.seats).typical };
}

function seatsOf(venue: Venue, layoutId?: string, texts: string[] = []) {
  const layout = layoutFromArgument(venue, layoutId);
  if (texts.length > 0) return texts.map((text) => seatOf(venue, layout, text));
  const house = openHouse(venue, layout);
  return Object.values(samplePlacesOf(house)).map((place) => ({ house, place }));
}

async function writeSheet(browser: Browser, frames: Frame[], widthPx: number, path: string) {
  const columns = Math.min(frames.length, Math.max(1, Math.floor(SHEET_WIDTH_PX / widthPx)));
  const page = await browser.newPage({ viewport: { width: columns * (widthPx + 4), height: 100 } });
  await page.setContent(
    `<body style="margin: 0; display: grid; grid-template-columns: repeat(${columns}, ${widthPx}px); gap: 4px; font: 13px sans-serif; white-space: pre-line">`,
  );
  await page.evaluate(async (all) => {
    for (const { caption, dataUrl } of all) {
      const image = Object.assign(new Image(), { src: dataUrl });
      document.body.appendChild(document.createElement('div')).append(image, caption);
      await image.decode();
    }
  }, frames);
  await page.screenshot({ path, fullPage: true });
}

async function main() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      out: { type: 'string' },
      layout: { type: 'string' },
      seat: { type: 'string', multiple: true },
      power: { type: 'string', multiple: true, default: ['1'] },
      at: { type: 'string' },
      width: { type: 'string', default: '600' },
      'see-through': { type: 'boolean' },
    },
  });
  const powers = values.power.map(Number);
  const at = values.at ? new Date(values.at) : null;
  const widthPx = Math.round(Number(values.width));
  const isValid = powers.every((power) => power >= 1) && widthPx >= 16 && !Number.isNaN(at?.getTime());
  if (positionals.length === 0 || !values.out || !isValid) return fault(USAGE);
  const seats = positionals.flatMap((name) => seatsOf(venueFromArgument(name), values.layout, values.seat));

  const browser = await chromium.launch(chromiumOptions());
  try {
    const scene = await openScene(await browser.newPage(), await buildScenePage());
    const frames: Frame[] = [];
    for (const [index, { house, place }] of seats.entries()) {
      if (house !== seats[index - 1]?.house) await scene.load(house, await buildModel(house));
      const viewer = usualViewer(postureFor('auto', house.layout.type));
      const { distanceM, angleDeg, hiddenPct } = readoutsOf(house, place, viewer);
      const seat = selectSeats(house, queryOfPlace(place));
      const title = `${house.venue.id} ${house.layout.id} ${seat ? labelOf(house.venue, seat, 'ja') : place.block.id}`;
      for (const power of powers) {
        const view = {
          place,
          viewer,
          at,
          optics: { power, realFovDeg: null },
          seeThrough: values['see-through'],
        };
        const figures = [
          formatPower(power),
          formatMetres(distanceM),
          formatAngle(angleDeg),
          `${formatPercent(hiddenPct)} hidden`,
        ];
        const dataUrl = await scene.picture(house, view, { widthPx, heightPx: Math.round(1.25 * widthPx) });
        frames.push({ caption: `${title}\n${figures.join(' · ')}`, dataUrl });
      }
    }
    await writeSheet(browser, frames, widthPx, values.out);
  } finally {
    await browser.close();
  }
}

main().catch(exitWith);
