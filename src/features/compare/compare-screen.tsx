import { commonViewerOf, COMPARED } from '@/domain/saved/comparison';
import type { SavedSeat } from '@/domain/saved/types';
import type { Viewer } from '@/domain/sight/viewer';
import { useLanguage } from '@/i18n/language';
import { Button } from '@/ui/button';
import { Header } from '@/ui/header';
import { Screen } from '@/ui/screen';
import { ToolButton } from '@/ui/tool-button';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { unique } from 'remeda';
import { eventNameOf } from '../saved/seat-heading';
import { useSavedList } from '../saved/use-saved-list';
import { SceneProvider } from '../scene/scene-provider';
import { useSettings } from '../settings/use-settings';
import { DeadEnd } from '../shell/dead-end';
import { LoadingScreen } from '../shell/loading-screen';
import { ChooseSheet } from './choose-sheet';
import { CompareTable } from './compare-table';
import { useColumns } from './use-columns';
import { ViewerSheet } from './viewer-sheet';

const entriesOf = (ids: string[], seats: SavedSeat[]) =>
  ids.flatMap((id) => seats.find((seat) => seat.id === id && !seat.missing) ?? []);

export function CompareScreen() {
  const { t } = useTranslation('compare');
  const ids = String(useLocalSearchParams().ids);
  const { seats, failure } = useSavedList();
  const offered = useMemo(() => seats && entriesOf(unique(ids.split(',')), seats), [ids, seats]);

  if (failure || offered?.length === 0) {
    return (
      <DeadEnd title={t('gone.title')} message={failure ?? t('gone.message')}>
        <Button variant="primary" label={t('gone.action')} onPress={() => router.dismissTo('/my-seats')} />
      </DeadEnd>
    );
  }
  return (
    <SceneProvider>
      {offered ? <Comparison key={ids} offered={offered} /> : <LoadingScreen title={t('title')} />}
    </SceneProvider>
  );
}

/** Where more seats are offered than fit side by side, the first are shown and the user can choose others. */
function Comparison({ offered }: { offered: SavedSeat[] }) {
  const { t } = useTranslation('compare');
  const language = useLanguage();
  const { viewerFor } = useSettings();
  const hasMore = offered.length > COMPARED.max;
  const [sheet, setSheet] = useState<'choose' | 'viewer' | null>(hasMore ? 'choose' : null);
  const [shownIds, setShownIds] = useState(() => offered.slice(0, COMPARED.max).map(({ id }) => id));
  const [chosenViewer, setViewer] = useState<Viewer | null>(null);

  const columns = useColumns(useMemo(() => entriesOf(shownIds, offered), [shownIds, offered]));
  const viewer = useMemo(
    () => chosenViewer ?? commonViewerOf(columns ?? [], viewerFor),
    [chosenViewer, columns, viewerFor],
  );

  const events = unique(offered.map(({ names }) => eventNameOf(names, language)));
  const caption = events.length === 1 ? events[0] : undefined;
  const choose = hasMore && (
    <ToolButton
      icon="details"
      label={t('choose', { shown: shownIds.length, all: offered.length })}
      onPress={() => setSheet('choose')}
    />
  );
  return (
    <Screen
      layout="column"
      title={t('title')}
      header={<Header title={t('title')} caption={caption} parent="/my-seats" actions={choose} />}
    >
      {columns && (
        <CompareTable
          columns={columns}
          namesVenues={!caption}
          viewer={viewer}
          onChangeViewer={() => setSheet('viewer')}
        />
      )}
      {sheet === 'choose' && (
        <ChooseSheet
          offered={offered}
          shownIds={shownIds}
          onDone={(ids) => {
            setShownIds(ids);
            setSheet(null);
          }}
        />
      )}
      {sheet === 'viewer' && (
        <ViewerSheet
          viewer={viewer}
          onDone={(next) => {
            setViewer(next);
            setSheet(null);
          }}
        />
      )}
    </Screen>
  );
}
