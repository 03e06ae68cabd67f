import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useLayoutEffect, type ReactNode } from 'react';
import { useScene } from '../scene/use-scene';
import { Flow } from './flow-provider';
import { LinkOpener } from './link-opener';
import { linkKeyOf, paramsOf, type LinkParams } from './seat-link';
import { SeatFlowContext, useFlowOf } from './use-seat-flow';
import { linkOf, type Visit } from './visit';

/** Safari refuses more than 100 history changes in 30 seconds, which one drag of a slider would exceed. */
const LINK_WRITE_DELAY_MS = 350;

interface Props {
  screen: 'map' | 'view';
  params: Record<string, unknown>;
  setParams: (params: LinkParams) => void;
  children: ReactNode;
}

/**
 * Ties a route to the flow. A link from outside starts a new visit; a link that the visit wrote, such as
 * the one that Back returns to, is brought up to date instead.
 */
export function SeatRoute({ screen, params, setParams, children }: Props) {
  const { send } = Flow.useActorRef();
  const isFocused = useIsFocused();
  const key = linkKeyOf(params);
  const visit = Flow.useSelector(
    ({ context }) => (context.links.includes(key) ? context.visit : null),
    // A covered map does not redraw for each move of a slider in the view.
    (before, after) => before === after || !isFocused,
  );

  useLayoutEffect(() => {
    if (isFocused) send({ type: `${screen}.shown` });
  }, [isFocused, screen, send]);

  const writeLink = useEffectEvent((current: Visit) => {
    const next = paramsOf(linkOf(current));
    if (linkKeyOf(next) === key) return;
    send({ type: 'link.written', key: linkKeyOf(next) });
    setParams(next);
  });

  useEffect(() => {
    if (!isFocused || !visit) return;
    const timer = setTimeout(() => writeLink(visit), LINK_WRITE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isFocused, visit]);

  if (visit) return <VisitProvider visit={visit}>{children}</VisitProvider>;
  return isFocused ? <LinkOpener key={key} params={params} /> : null;
}

function VisitProvider({ visit, children }: { visit: Visit; children: ReactNode }) {
  useScene(visit.house);
  return <SeatFlowContext value={useFlowOf(visit)}>{children}</SeatFlowContext>;
}
