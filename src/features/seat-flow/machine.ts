import { assign, emit, setup } from 'xstate';
import { MAX_PASTE_CHARS } from '@/domain/seat-text/limits';
import type { FieldName, Found } from '@/domain/seat-text/types';
import type { Place } from '@/domain/venue/block';
import type { Layout, Venue } from '@/domain/venue/model';
import type { StageSetup } from '@/domain/venue/stage-setup';
import {
  entryAt,
  listingOf,
  withChoice,
  withEvent,
  withField,
  withListing,
  withPaste,
  withText,
  type Entry,
} from './entry';
import { entryHref, linkKeyOf, paramsOf, seatHref } from './seat-link';
import {
  linkOf,
  visitOf,
  withLayout,
  withoutPin,
  withPin,
  withSeats,
  withSetup,
  type Outlook,
  type Visit,
} from './visit';

/** Half-typed text is nearly always wrong, so its error waits for a pause. */
export const TYPING_PAUSE_MS = 500;

interface Context {
  entry: Entry | null;
  visit: Visit | null;
  /** The keys of the links that this visit has given to routes. A route with any other starts a new visit. */
  links: string[];
}

type FlowEvent =
  // The router reports these, since Back and links change the screen without asking.
  | { type: 'entry.shown'; venue: Venue }
  | { type: 'map.shown' }
  | { type: 'view.shown' }
  | { type: 'link.opened'; key: string; visit: Visit }
  | { type: 'link.written'; key: string }
  | { type: 'visit.left' }
  // The user does these.
  | { type: 'text.brought'; venue: Venue; text: string }
  | { type: 'text.pasted'; text: string }
  | { type: 'text.typed'; text: string }
  | { type: 'field.typed'; name: FieldName; value: string }
  | { type: 'field.picked'; name: FieldName; value: string }
  | { type: 'seats.chosen'; found: Found }
  | { type: 'listing.chosen'; index: number }
  | { type: 'map.requested' }
  | { type: 'browse.requested' }
  | { type: 'pin.moved'; place: Place }
  | { type: 'pin.restored' }
  | { type: 'layout.changed'; layout: Layout }
  | { type: 'setup.changed'; setup: StageSetup }
  | { type: 'outlook.changed'; change: Partial<Outlook> }
  | { type: 'view.requested' }
  | { type: 'save.requested' }
  | { type: 'share.requested' }
  | { type: 'sheet.closed' };

/** What the flow asks of the router. */
interface Move {
  type: 'push' | 'dismissTo';
  href: ReturnType<typeof seatHref>;
}

/** The states that use the entry or the visit are reached only once there is one. */
function present<Value>(value: Value | null): Value {
  if (value === null) throw new Error('The seat flow has no entry or visit in this state');
  return value;
}

const entryFor = (venue: Venue, entry: Entry | null) => (entry?.venue === venue ? entry : entryAt(venue));

function starting(visit: Visit) {
  return { visit, links: [linkKeyOf(paramsOf(linkOf(visit)))] };
}

function visitOfEntry(entry: Entry): Visit | null {
  const listing = listingOf(entry);
  if (listing?.reading.status !== 'found') return null;
  const { layout, seats, notes } = listing.reading;
  return withSeats(visitOf(entry.venue, layout), seats, notes, listing.priceYen);
}

export const seatFlowMachine = setup({
  types: { context: {} as Context, events: {} as FlowEvent, emitted: {} as Move },
  guards: {
    isFound: ({ context }) => listingOf(context.entry)?.reading.status === 'found',
    isEntered: ({ context }) => listingOf(context.entry) !== undefined,
    isTooLong: ({ context }) => present(context.entry).text.length > MAX_PASTE_CHARS,
    hasSeats: ({ context }) => Boolean(context.visit?.seats),
  },
  actions: {
    go: emit(({ context }, { type, to }: { type: Move['type']; to: '/map' | '/view' }) => ({
      type,
      href: seatHref(to, linkOf(present(context.visit))),
    })),
    noteLink: assign(({ context }) => ({
      links: [...context.links, ...starting(present(context.visit)).links],
    })),
  },
}).createMachine({
  id: 'seatFlow',
  context: { entry: null, visit: null, links: [] },
  initial: 'idle',
  on: {
    'entry.shown': {
      target: '.form',
      actions: assign(({ context, event }) => ({ entry: entryFor(event.venue, context.entry) })),
    },
    'text.brought': {
      target: '.form',
      actions: [
        assign(({ context, event }) => ({
          entry: withPaste(entryFor(event.venue, context.entry), event.text),
        })),
        emit(({ event }) => ({ type: 'push', href: entryHref(event.venue.id) })),
      ],
    },
    'map.shown': '.mapped',
    'view.shown': '.viewing',
    'link.opened': { actions: assign(({ event }) => ({ visit: event.visit, links: [event.key] })) },
    'link.written': { actions: assign(({ context, event }) => ({ links: [...context.links, event.key] })) },
    'visit.left': { actions: assign({ visit: null, links: [] }) },
    'layout.changed': {
      actions: assign(({ context: { entry, visit }, event: { layout } }) => ({
        entry: entry?.venue.layouts.includes(layout) ? withEvent(entry, layout) : entry,
        visit: visit && withLayout(visit, layout),
      })),
    },
    'outlook.changed': {
      actions: assign(({ context: { visit }, event: { change } }) => ({
        visit: visit && { ...visit, ...change, viewer: { ...visit.viewer, ...change.viewer } },
      })),
    },
  },
  states: {
    idle: {},
    form: {
      initial: 'checking',
      states: {
        checking: {
          always: [
            { guard: 'isFound', target: 'valid' },
            { guard: 'isEntered', target: 'invalid' },
            { target: 'entering' },
          ],
        },
        entering: {
          always: [
            { guard: 'isFound', target: 'valid' },
            { guard: 'isTooLong', target: 'invalid' },
          ],
          after: { [TYPING_PAUSE_MS]: { guard: 'isEntered', target: 'invalid' } },
        },
        invalid: {},
        valid: {
          on: {
            'map.requested': {
              target: '#seatFlow.mapped',
              actions: [
                assign(({ context }) => starting(present(visitOfEntry(present(context.entry))))),
                { type: 'go', params: { type: 'push', to: '/map' } },
              ],
            },
          },
        },
      },
      on: {
        'text.typed': {
          target: '.entering',
          actions: assign(({ context, event }) => ({
            entry: withText(present(context.entry), event.text),
          })),
        },
        'text.pasted': {
          target: '.checking',
          actions: assign(({ context, event }) => ({ entry: withPaste(present(context.entry), event.text) })),
        },
        'field.typed': {
          target: '.entering',
          actions: assign(({ context, event }) => ({
            entry: withField(present(context.entry), event.name, event.value),
          })),
        },
        'field.picked': {
          target: '.checking',
          actions: assign(({ context, event }) => ({
            entry: withField(present(context.entry), event.name, event.value),
          })),
        },
        'seats.chosen': {
          target: '.checking',
          actions: assign(({ context, event }) => ({
            entry: withChoice(present(context.entry), event.found),
          })),
        },
        'listing.chosen': {
          target: '.checking',
          actions: assign(({ context, event }) => ({
            entry: withListing(present(context.entry), event.index),
          })),
        },
        'browse.requested': {
          target: 'mapped',
          actions: [
            assign(({ context }) => {
              const { venue, layout } = present(context.entry);
              return starting(visitOf(venue, layout ?? venue.layouts[0]));
            }),
            { type: 'go', params: { type: 'push', to: '/map' } },
          ],
        },
      },
    },
    mapped: {
      on: {
        'pin.moved': {
          actions: assign(({ context: { visit }, event }) => ({
            visit: visit && withPin(visit, event.place),
          })),
        },
        'pin.restored': {
          actions: assign(({ context: { visit } }) => ({ visit: visit && withoutPin(visit) })),
        },
        'setup.changed': {
          actions: assign(({ context: { visit }, event }) => ({
            visit: visit && withSetup(visit, event.setup),
          })),
        },
        'view.requested': {
          guard: 'hasSeats',
          target: 'viewing',
          actions: ['noteLink', { type: 'go', params: { type: 'push', to: '/view' } }],
        },
      },
    },
    viewing: {
      on: {
        'map.requested': {
          target: 'mapped',
          actions: ['noteLink', { type: 'go', params: { type: 'dismissTo', to: '/map' } }],
        },
        'save.requested': { guard: 'hasSeats', target: 'saving' },
        'share.requested': { guard: 'hasSeats', target: 'sharing' },
      },
    },
    saving: { on: { 'sheet.closed': 'viewing' } },
    sharing: { on: { 'sheet.closed': 'viewing' } },
  },
});
