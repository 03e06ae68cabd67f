import { createContext, useContext, useMemo } from 'react';
import { mapValues } from 'remeda';
import { readoutsOf } from '@/domain/sight/readouts';
import type { Viewer } from '@/domain/sight/viewer';
import type { Place } from '@/domain/venue/block';
import type { Layout } from '@/domain/venue/model';
import type { StageSetup } from '@/domain/venue/stage-setup';
import { useLanguage } from '@/i18n/language';
import { useSettings } from '../settings/use-settings';
import { Flow } from './flow-provider';
import type { Outlook, Visit } from './visit';

/** Works out what a screen shows of the visit. Its route does this once, for all the parts inside. */
export function useFlowOf(visit: Visit) {
  const { house, ticket, entered, seats, picks, pick, optics, at } = visit;
  const { send } = Flow.useActorRef();
  const { viewerFor } = useSettings();
  const language = useLanguage();
  const layoutType = house.layout.type;
  const isRange = seats !== null && seats.count > 1;

  const viewer = useMemo<Viewer>(
    () => ({ ...viewerFor(layoutType), ...visit.viewer }),
    [viewerFor, layoutType, visit.viewer],
  );

  const readoutsByPick = useMemo(() => {
    if (!picks) return null;
    const typical = readoutsOf(house, picks.typical, viewer);
    return mapValues(picks, (seat, name) =>
      isRange && name !== 'typical' ? readoutsOf(house, seat, viewer) : typical,
    );
  }, [house, picks, isRange, viewer]);

  const actions = useMemo(
    () => ({
      movePin: (place: Place) => send({ type: 'pin.moved', place }),
      restorePin: () => send({ type: 'pin.restored' }),
      changeLayout: (layout: Layout) => send({ type: 'layout.changed', layout }),
      changeSetup: (setup: StageSetup) => send({ type: 'setup.changed', setup }),
      /** Changes the pick, the optics, the time, or any part of the viewer. */
      adjust: (change: Partial<Outlook>) => send({ type: 'outlook.changed', change }),
      openMap: () => send({ type: 'map.requested' }),
      openView: () => send({ type: 'view.requested' }),
    }),
    [send],
  );

  return useMemo(
    () => ({
      ...actions,
      venue: house.venue,
      house,
      ticket,
      /** The ticket's seats in words, even in a layout that lacks them. */
      label: ticket?.label[language] ?? null,
      /** The entered seats in words, while the pin is somewhere else. */
      replacedLabel: entered && entered !== ticket ? entered.label[language] : null,
      seats,
      isRange,
      pick,
      /** The seat that stands for the range, or the only one. */
      seat: picks?.[pick] ?? null,
      readouts: readoutsByPick?.[pick] ?? null,
      readoutsByPick,
      viewer,
      optics,
      at,
    }),
    [
      actions,
      house,
      ticket,
      entered,
      language,
      seats,
      isRange,
      pick,
      picks,
      readoutsByPick,
      viewer,
      optics,
      at,
    ],
  );
}

type SeatFlow = ReturnType<typeof useFlowOf>;

export const SeatFlowContext = createContext<SeatFlow | null>(null);

/** The state and actions that the map and the view share. Seats and readouts are null while there is no seat. */
export function useSeatFlow(): SeatFlow {
  const flow = useContext(SeatFlowContext);
  if (!flow) throw new Error('useSeatFlow is for the map and view routes');
  return flow;
}
