import { seatCountOf } from '@/domain/venue/block';
import { openBlocksOf, openHouse } from '@/domain/venue/house';
import type { Layout, Venue } from '@/domain/venue/model';
import { writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { sumBy } from 'remeda';
import { chromiumOptions } from './chromium';
import { venueIds } from './compiled-venues';
import { auditOf, fingerprintOf, modelledSeatsOf } from './compiler/audit';
import { exitWith, fault } from './compiler/fault';
import { PLAN_SIZE_PX, planDrawingOf } from './compiler/plan-drawing';
import { layoutFromArgument, venueFromArgument } from './compiler/source-file';

const USAGE = `npm run venues                    a table of every venue
npm run venues -- --json          their layouts and open seats
npm run venues -- <id | file>     check one venue
    --plan <file.svg | file.png>  and draw its plan
    --layout <id> --level <id>…   of this layout, with only these levels`;

const openSeatsOf = (venue: Venue, layout: Layout) =>
  sumBy(openBlocksOf(openHouse(venue, layout)), seatCountOf);

const summaryOf = (venue: Venue) => ({
  id: venue.id,
  name: venue.name,
  kind: venue.kind,
  layouts: venue.layouts.map((layout) => ({
    id: layout.id,
    type: layout.type,
    seats: openSeatsOf(venue, layout),
  })),
});

/** In Markdown, for docs/venues.md. */
function tableOf(venues: Venue[]): string {
  const rows = venues.map((venue) => {
    const { numbering, heights, asOf } = venue.confidence;
    const [modelled, published] = [modelledSeatsOf(venue), venue.published.seats];
    const difference = (modelled / published - 1).toLocaleString('en', {
      style: 'percent',
      signDisplay: 'exceptZero',
    });
    const counts = [modelled, published].map((count) => count.toLocaleString('en'));
    return [venue.nameEn, `\`${venue.id}\``, ...counts, difference, numbering, heights, asOf];
  });
  const headings = ['Venue', 'Id', 'Modelled', 'Published', 'Difference', 'Numbering', 'Heights', 'As of'];
  return [headings, headings.map(() => '---'), ...rows].map((cells) => `| ${cells.join(' | ')} |`).join('\n');
}

function reportOn(venue: Venue): string {
  const fixedSeatsOn = (levelId: string) =>
    sumBy(venue.blocks, (block) => (block.floor === levelId && !block.floorPlace ? seatCountOf(block) : 0));
  return [
    `${venue.name}: ${modelledSeatsOf(venue)} seats against ${venue.published.seats} published, in ${venue.blocks.length} blocks`,
    `Fixed seats: ${venue.levels.map(({ id }) => `${id} ${fixedSeatsOn(id)}`).join(', ')}`,
    `Open seats: ${venue.layouts.map((layout) => `${layout.id} ${openSeatsOf(venue, layout)}`).join(', ')}`,
    `Fingerprint: ${fingerprintOf(venue)}`,
  ].join('\n');
}

async function savePlan(svg: string, path: string) {
  if (!path.endsWith('.png')) return writeFileSync(path, svg);
  const { chromium } = await import('@playwright/test');
  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage({ viewport: { width: PLAN_SIZE_PX, height: PLAN_SIZE_PX } });
  await page.setContent(`<body style="margin:0">${svg}`);
  await page.screenshot({ path });
  await browser.close();
}

async function main() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      help: { type: 'boolean' },
      json: { type: 'boolean' },
      plan: { type: 'string' },
      layout: { type: 'string' },
      level: { type: 'string', multiple: true },
    },
  });
  if (values.help) return console.log(USAGE);
  if (values.plan && positionals.length !== 1) fault(USAGE);
  const venues = (positionals.length > 0 ? positionals : venueIds()).map(venueFromArgument);
  if (values.json) return console.log(JSON.stringify(venues.map(summaryOf)));
  if (positionals.length === 0) return console.log(tableOf(venues));

  for (const venue of venues) {
    console.log(reportOn(venue));
    if (values.plan) {
      const layout = layoutFromArgument(venue, values.layout);
      await savePlan(planDrawingOf(openHouse(venue, layout), values.level), values.plan);
    }
    for (const line of auditOf(venue)) {
      console.error(`${venue.id}: ${line}`);
      process.exitCode = 1;
    }
  }
}

main().catch(exitWith);
