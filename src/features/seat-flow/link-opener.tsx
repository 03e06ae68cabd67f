import { useLayoutEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/i18n/language';
import { Button } from '@/ui/button';
import { useScene } from '../scene/use-scene';
import { useVenue } from '../services/use-venues';
import { DeadEnd } from '../shell/dead-end';
import { LoadingScreen } from '../shell/loading-screen';
import { Flow } from './flow-provider';
import { linkKeyOf, readLink, type SeatLink } from './seat-link';
import { visitOfLink } from './visit';

/** Starts the visit that a link describes, or says what is wrong with the link. Mount one for each link. */
export function LinkOpener({ params }: { params: Record<string, unknown> }) {
  const { t } = useTranslation('flow');
  const [link] = useState(() => readLink(params));
  if ('badParam' in link) {
    return <DeadEnd title={t('badLink.title')} message={t('badLink.param', { name: link.badParam })} />;
  }
  return <VisitOpener link={link} linkKey={linkKeyOf(params)} />;
}

function VisitOpener({ link, linkKey }: { link: SeatLink; linkKey: string }) {
  const { t } = useTranslation('flow');
  const language = useLanguage();
  const { send } = Flow.useActorRef();
  const { preload } = useScene();
  const venue = useVenue(link.venueId);
  const opened = useMemo(() => venue && visitOfLink(venue, link), [venue, link]);

  useLayoutEffect(() => {
    if (!opened || 'fault' in opened) return;
    let isWanted = true;
    // Sent first, the model loads in the page while the screen renders.
    void preload(opened.house).then(
      () => isWanted && send({ type: 'link.opened', key: linkKey, visit: opened }),
    );
    return () => {
      isWanted = false;
    };
  }, [opened, linkKey, preload, send]);

  if (venue === null) return <DeadEnd title={t('badLink.title')} message={t('badLink.venue')} />;
  if (!venue || !opened || !('fault' in opened)) return <LoadingScreen />;
  return (
    <DeadEnd
      title={t('badLink.title')}
      message={opened.fault === 'seat' ? opened.message[language] : t('badLink.layout')}
    >
      <Button
        variant="primary"
        label={t('badLink.enterSeat')}
        onPress={() => send({ type: 'text.brought', venue, text: link.seat ?? '' })}
      />
    </DeadEnd>
  );
}
