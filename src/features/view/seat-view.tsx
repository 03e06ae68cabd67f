import { useLayoutEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { Seat, SeatSet } from '@/domain/seats/types';
import { answersOf } from '@/domain/sight/answers';
import type { Approach } from '@/domain/sight/types';
import { useLanguage, venueNameOf } from '@/i18n/language';
import { Header } from '@/ui/header';
import { IconButton } from '@/ui/icon-button';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { SIZE, themedStyles } from '@/ui/theme';
import { useIsLargeText } from '@/ui/use-window';
import { summaryOf } from '../answers/summary';
import { MiniMap } from '../map/mini-map';
import { SaveSheet } from '../saved/save-sheet';
import { useScene } from '../scene/use-scene';
import { Flow } from '../seat-flow/flow-provider';
import { PickSwitch } from '../seat-flow/pick-switch';
import { ReadoutBlock } from '../seat-flow/readout-block';
import { useSeatFlow } from '../seat-flow/use-seat-flow';
import { ShareSheet } from '../share/share-sheet';
import { ActionBar } from './action-bar';
import { BinocularsSheet } from './binoculars-sheet';
import { CrowdSheet, USUAL_STANCE } from './crowd-sheet';
import { DetailsSheet } from './details-sheet';
import { MagnificationBar } from './magnification-bar';
import { MapFallback } from './map-fallback';
import { Picture } from './picture';
import { SummaryRow } from './summary-row';
import { useViewLayout, type PeekSheet } from './use-view-layout';

interface Props {
  seats: SeatSet;
  seat: Seat;
  label: string;
  distanceM: number;
}

export function SeatView({ seats, seat, label, distanceM }: Props) {
  const { t } = useTranslation(['view', 'common']);
  const language = useLanguage();
  const styles = useStyles();
  const { venue, house, ticket, viewer, optics, at, openMap } = useSeatFlow();
  const { send } = Flow.useActorRef();
  const step = Flow.useSelector(({ value }) => value);
  const { status, show, recentre } = useScene(house);

  const [sheet, setSheet] = useState<PeekSheet | null>(null);
  const [stance, setStance] = useState(USUAL_STANCE);
  const [facedKind, setFacedKind] = useState<Approach['kind'] | null>(null);

  // The answers cast many rays, and lie under the Crowd sheet, so they wait until it closes.
  const [settledViewer, settleViewer] = useState(viewer);
  if (sheet !== 'crowd' && settledViewer !== viewer) settleViewer(viewer);
  const answers = useMemo(() => answersOf(house, seat, settledViewer), [house, seat, settledViewer]);
  const summary = summaryOf(useTranslation('answers').t, house.layout.type, answers);
  const faced = answers.approaches.find(({ kind }) => kind === facedKind);

  const view = useMemo(
    () => ({ place: seat, viewer, optics, at, lookAt: faced?.point, ...stance }),
    [seat, viewer, optics, at, faced, stance],
  );
  useLayoutEffect(() => show(view), [show, view]);

  function face(kind: Approach['kind'] | null) {
    setFacedKind(kind);
    setSheet(null);
    recentre();
  }

  const { isWide, mapSize, coveredHeight, peekHeight } = useViewLayout(sheet);
  const isLargeText = useIsLargeText();
  const isCovered = coveredHeight !== null;
  const peek = { peekHeight, onClose: () => setSheet(null) };
  const closeStep = () => send({ type: 'sheet.closed' });
  const hasScene = status !== 'failed';

  return (
    <Screen
      title={t('title', { seat: label })}
      layout="wide"
      header={
        <View style={isCovered && styles.hidden}>
          <Header
            title={label}
            caption={`${venueNameOf(venue, language)} · ${house.layout.name[language]}`}
            actions={<IconButton icon="map" label={t('map')} onPress={openMap} />}
          />
        </View>
      }
    >
      <View style={[styles.fill, isWide && styles.sideBySide]}>
        <View style={[styles.hero, isCovered && styles.peeking]}>
          <View style={styles.picture}>
            {hasScene ? (
              <Picture summary={summary} faced={faced} onRecentre={() => face(null)} isBare={isCovered} />
            ) : (
              <MapFallback seats={seats} isBare={isCovered} />
            )}
          </View>
          <Text variant="caption" tone="inkSoft" confined style={styles.estimate}>
            {t('common:estimate')}
          </Text>
        </View>
        <ScrollView bounces={false} style={[styles.panel, isWide ? styles.beside : styles.below]}>
          <ReadoutBlock />
          <View style={[styles.controls, { height: coveredHeight }]}>
            <SummaryRow summary={summary} onPress={() => setSheet('details')} />
            {(isLargeText || !hasScene) && <PickSwitch />}
            {hasScene && <MagnificationBar onEditBinoculars={() => setSheet('binoculars')} />}
            <ActionBar
              onCrowd={() => setSheet('crowd')}
              onShare={hasScene ? () => send({ type: 'share.requested' }) : null}
              onSave={() => send({ type: 'save.requested' })}
            />
          </View>
          {hasScene && mapSize !== null && (
            <View style={styles.map}>
              <MiniMap house={house} seats={seats} size={mapSize} />
            </View>
          )}
        </ScrollView>
      </View>

      {sheet === 'crowd' && (
        <CrowdSheet {...peek} seat={seat} stance={hasScene ? stance : null} onStance={setStance} />
      )}
      {sheet === 'binoculars' && <BinocularsSheet {...peek} distanceM={distanceM} />}
      {sheet === 'details' && (
        <DetailsSheet {...peek} seat={seat} distanceM={distanceM} answers={answers} onFace={face} />
      )}
      {step === 'saving' && (
        <SaveSheet
          house={house}
          seats={seats}
          viewer={viewer}
          priceYen={ticket?.priceYen}
          onClose={closeStep}
        />
      )}
      {step === 'sharing' && <ShareSheet house={house} seats={seats} view={view} onClose={closeStep} />}
    </Screen>
  );
}

const useStyles = themedStyles((colours) => ({
  hidden: { display: 'none' },
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  hero: { flexGrow: 1, flexBasis: '48%' },
  peeking: { flexBasis: '33%' },
  picture: { flex: 1, backgroundColor: colours.wash },
  estimate: { paddingHorizontal: 8, paddingVertical: 4, fontSize: 11, textAlign: 'center' },
  panel: { flexGrow: 0, paddingHorizontal: 8 },
  below: { width: '100%', maxWidth: SIZE.column, alignSelf: 'center' },
  beside: { width: SIZE.sidePanel, paddingTop: 8 },
  map: { alignItems: 'center', paddingVertical: 8 },
  controls: { gap: 8, paddingBottom: 8, overflow: 'hidden' },
}));
