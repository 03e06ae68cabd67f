import { describe, expect, test } from '@jest/globals';
import { createActor, SimulatedClock } from 'xstate';
import { PLAIN_SETUP } from '@/domain/venue/stage-setup';
import { HALL } from '../../../test/support/test-hall';
import { compiledVenue, venueIds } from '../../../tools/compiled-venues';
import type { Entry } from './entry';
import { seatFlowMachine, TYPING_PAUSE_MS } from './machine';
import { linkOf, visitOfLink } from './visit';

const SEAT = 'Aブロック 3列 5番';

function startAtEntry(venue = HALL) {
  const clock = new SimulatedClock();
  const flow = createActor(seatFlowMachine, { clock }).start();
  const moves: unknown[] = [];
  flow.on('*', (move) => moves.push(move));
  flow.send({ type: 'entry.shown', venue });
  return {
    clock,
    moves,
    send: flow.send,
    state: () => flow.getSnapshot().value,
    entry: () => flow.getSnapshot().context.entry!,
    visit: () => flow.getSnapshot().context.visit!,
  };
}

function startAtMap(text = SEAT) {
  const flow = startAtEntry();
  flow.send({ type: 'text.pasted', text });
  flow.send({ type: 'map.requested' });
  return flow;
}

test('a ticket goes from entering to valid, mapped, viewing, saving and sharing', () => {
  const { send, state, moves } = startAtEntry();
  expect(state()).toEqual({ form: 'entering' });
  send({ type: 'text.pasted', text: `山田様 ${SEAT}` });
  expect(state()).toEqual({ form: 'valid' });

  const steps = [
    'map.requested',
    'view.requested',
    'save.requested',
    'sheet.closed',
    'share.requested',
  ] as const;
  const states = steps.map((type) => {
    send({ type });
    return state();
  });
  expect(states).toEqual(['mapped', 'viewing', 'saving', 'viewing', 'sharing']);
  expect(moves).toMatchObject([{ href: { pathname: '/map' } }, { href: { pathname: '/view' } }]);
  expect(JSON.stringify(moves)).not.toContain('山田');
});

test('an error waits for a pause in typing, keeps the text, and bars the map', () => {
  const { send, state, entry, clock, moves } = startAtEntry();
  send({ type: 'text.pasted', text: SEAT });
  for (const value of ['9９', '9９9']) {
    send({ type: 'field.typed', name: 'row', value });
    clock.increment(TYPING_PAUSE_MS - 1);
    expect(state()).toEqual({ form: 'entering' });
  }
  clock.increment(1);
  send({ type: 'map.requested' });
  expect(state()).toEqual({ form: 'invalid' });
  expect(entry().fields.row).toBe('9９9');
  expect(moves).toEqual([]);
});

test('a double tap opens one screen', () => {
  const { send, moves } = startAtMap();
  send({ type: 'map.requested' });
  send({ type: 'view.requested' });
  send({ type: 'view.requested' });
  expect(moves).toHaveLength(2);
});

test('while browsing, there is no view until a seat is pinned', () => {
  const { send, state } = startAtEntry();
  send({ type: 'browse.requested' });
  send({ type: 'view.requested' });
  expect(state()).toBe('mapped');
  send({ type: 'pin.moved', place: { block: HALL.blocks[0], rowIndex: 1, column: 1 } });
  send({ type: 'view.requested' });
  expect(state()).toBe('viewing');
});

test('a listing’s price does not follow the pin to another seat', () => {
  const { send, visit } = startAtMap(`${SEAT} 9,800円`);
  expect(visit().ticket?.priceYen).toBe(9800);
  send({ type: 'pin.moved', place: { block: HALL.blocks[0], rowIndex: 1, column: 1 } });
  expect(visit().ticket).toMatchObject({ priceYen: null, label: { ja: expect.stringMatching(/2列 2番$/) } });
});

test('Undo brings back a pasted range with its price, after any number of taps and a change of layout', () => {
  const { send, visit } = startAtMap('Aブロック 3〜5列 9,800円');
  for (const column of [1, 2])
    send({ type: 'pin.moved', place: { block: HALL.blocks[1], rowIndex: 1, column } });
  send({ type: 'layout.changed', layout: HALL.layouts[1] });
  send({ type: 'pin.restored' });
  expect(visit()).toMatchObject({
    ticket: { priceYen: 9800 },
    seats: { count: 30 },
    house: { layout: { id: 'centre' } },
  });
});

describe('at a ballpark that hosts concerts', () => {
  const STAND = '1階 3塁側 33列 130番';
  const dome = compiledVenue('tokyo-dome');
  const layoutsOf = ({ listings }: Entry) =>
    listings.map(({ reading }) => reading.status === 'found' && reading.layout.id);

  test.each([
    [STAND, ['baseball']],
    [`ＬＩＶＥ ＴＯＵＲ\n${STAND}`, ['end']],
    [`巨人 vs 阪神 開演18:00\n${STAND}`, ['baseball']],
    [`${STAND} 9,800円\nアリーナ A5ブロック 38,000円`, ['end', 'end']],
  ])('%j is read for %j', (text, layouts) => {
    const { send, entry } = startAtEntry(dome);
    send({ type: 'text.pasted', text });
    expect(layoutsOf(entry())).toEqual(layouts);
  });

  test('the layout last chosen holds for an edit and for the next listing, unless that names a game', () => {
    const { send, entry } = startAtEntry(dome);
    send({ type: 'text.pasted', text: STAND });
    send({ type: 'layout.changed', layout: dome.layouts[2] });
    send({ type: 'field.typed', name: 'row', value: '34' });
    expect(layoutsOf(entry())).toEqual(['centre']);
    send({ type: 'text.pasted', text: `開演18:00 ${STAND}` });
    expect(layoutsOf(entry())).toEqual(['centre']);
    send({ type: 'text.pasted', text: `試合開始18:00 ${STAND}` });
    expect(layoutsOf(entry())).toEqual(['baseball']);
  });
});

test('each layout keeps its own stage set-up', () => {
  const { send, visit } = startAtMap();
  send({ type: 'setup.changed', setup: { ...PLAIN_SETUP, runway: true } });
  send({ type: 'layout.changed', layout: HALL.layouts[1] });
  expect(visit().house.platforms).toEqual([]);
  send({ type: 'layout.changed', layout: HALL.layouts[0] });
  expect(visit().house.platforms).toMatchObject([{ kind: 'runway' }]);
});

test('a visit’s link opens the same visit', () => {
  const { send, visit } = startAtMap('Aブロック 3〜5列');
  send({ type: 'layout.changed', layout: HALL.layouts[1] });
  send({ type: 'outlook.changed', change: { pick: 'nearest', viewer: { selfHeightCm: 150 } } });
  send({ type: 'outlook.changed', change: { viewer: { soleCm: 5 } } });
  expect(visitOfLink(HALL, linkOf(visit()))).toMatchObject({
    house: { layout: { id: 'centre' } },
    seats: { count: 30 },
    pick: 'nearest',
    viewer: { selfHeightCm: 150, soleCm: 5 },
  });
});

test.each(venueIds())('%s: its example gives the same seats as text, as fields and as a link', (id) => {
  const venue = compiledVenue(id);
  const { send, entry, visit } = startAtEntry(venue);
  send({ type: 'text.pasted', text: venue.ticket.example });
  send({ type: 'map.requested' });
  const { seats, picks } = visit();
  const { block, rowIndex, column } = picks!.typical;
  const same = {
    seats: { count: seats!.count },
    picks: { typical: { block: { id: block.id }, rowIndex, column } },
  };
  expect(visitOfLink(venue, linkOf(visit()))).toMatchObject(same);

  send({ type: 'visit.left' });
  send({ type: 'entry.shown', venue });
  send({ type: 'field.typed', name: 'number', value: entry().fields.number });
  send({ type: 'map.requested' });
  expect(visit()).toMatchObject(same);
});
