import type { Venue } from '@/domain/venue/model';
import { createVenueStore } from '@/storage/venue-store';
import { createInterface } from 'node:readline';
import { exitWith, fault, SourceFault } from './compiler/fault';
import { venueFromArgument } from './compiler/source-file';
import { answerTo, refusal, type VenueLoader } from './seat-answer';
import { openGenerated } from './sqlite';

const USAGE = `npm run -s seat -- <id | draft.yaml> "<text>"   how the app reads that text
npm run -s seat -- --batch                      the same for JSON Lines on standard input:
    {venue, text, layoutType?, selfHeightCm?, frontHeightCm?, posture?, at?}`;

function openVenues(): VenueLoader {
  const store = createVenueStore(openGenerated);
  const drafts = new Map<string, Venue>();
  return async (name) => {
    if (!name.endsWith('.yaml')) return store.load(name);
    const draft = drafts.get(name) ?? venueFromArgument(name);
    drafts.set(name, draft);
    return draft;
  };
}

async function answerLine(line: string, loadVenue: VenueLoader) {
  try {
    return await answerTo(JSON.parse(line), loadVenue);
  } catch (error) {
    if (error instanceof SyntaxError) return refusal('text', `The line is not JSON: ${error.message}`);
    if (error instanceof SourceFault) return refusal('venue', error.message);
    throw error;
  }
}

async function main([venue, ...words]: string[]) {
  if (venue === '--help') return console.log(USAGE);
  if (venue !== '--batch' && words.length === 0) fault(USAGE);
  const loadVenue = openVenues();
  if (venue === '--batch') {
    for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
      if (line.trim()) console.log(JSON.stringify(await answerLine(line.trim(), loadVenue)));
    }
    return;
  }
  const answer = await answerTo({ venue, text: words.join(' ') }, loadVenue);
  const lines = Object.entries(answer).map(([key, value]) => `  "${key}": ${JSON.stringify(value)}`);
  console.log(`{\n${lines.join(',\n')}\n}`);
  if (answer.status === 'error') process.exitCode = 1;
}

main(process.argv.slice(2)).catch(exitWith);
