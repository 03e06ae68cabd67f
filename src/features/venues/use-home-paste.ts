import { router } from 'expo-router';
import { useCallback, useState } from 'react';
import { MAX_PASTE_CHARS } from '@/domain/seat-text/limits';
import { ERRORS } from '@/domain/seat-text/messages';
import { venuesNamedIn } from '@/domain/venue-search/named-in';
import type { VenueSummary } from '@/domain/venue/model';
import { useLanguage } from '@/i18n/language';
import { useToast } from '@/ui/toast';
import { Flow } from '../seat-flow/flow-provider';
import { entryHref } from '../seat-flow/seat-link';
import { useServices } from '../services/use-services';
import { useLoadVenue, useVenues } from '../services/use-venues';

/** Takes seat text from the home screen to its venue: at once if the text names it, or when one is chosen. */
export function useHomePaste() {
  const flow = Flow.useActorRef();
  const venues = useVenues();
  const loadVenue = useLoadVenue();
  const { readClipboard } = useServices();
  const toast = useToast();
  const language = useLanguage();
  const [held, setHeld] = useState<{ text: string; named: VenueSummary[] } | null>(null);
  const [isBoxOpen, setBoxOpen] = useState(false);

  const bring = useCallback(
    async (venueId: string, text: string) => {
      const venue = await loadVenue(venueId).catch(() => null);
      // The entry screen tries again, and reports the fault.
      if (!venue) return router.navigate(entryHref(venueId));
      setHeld(null);
      flow.send({ type: 'text.brought', venue, text });
      // Several listings stop at the entry screen, which offers the rest. So does text that is not valid.
      if (flow.getSnapshot().context.entry?.listings.length === 1) flow.send({ type: 'map.requested' });
    },
    [flow, loadVenue],
  );

  function take(text: string) {
    setBoxOpen(false);
    if (text.length > MAX_PASTE_CHARS) return toast({ message: ERRORS.tooLong[language] });
    const named = venuesNamedIn(venues, text);
    if (named.length === 1) void bring(named[0].id, text);
    else setHeld({ text, named });
  }

  async function paste() {
    const text = await readClipboard();
    if (text.trim()) take(text);
    else setBoxOpen(true);
  }

  const openVenue = useCallback(
    (venueId: string) => (held ? void bring(venueId, held.text) : router.navigate(entryHref(venueId))),
    [held, bring],
  );

  return {
    held,
    isBoxOpen,
    paste,
    take,
    openVenue,
    discard: () => setHeld(null),
    closeBox: () => setBoxOpen(false),
  };
}
