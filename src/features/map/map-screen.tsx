import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { formatMetres } from '@/domain/format';
import type { HeatMetric } from '@/domain/sight/types';
import { useLanguage, venueNameOf } from '@/i18n/language';
import { Button } from '@/ui/button';
import { usualEventTime } from '@/ui/day-time-field';
import { Header } from '@/ui/header';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { SIZE, themedStyles } from '@/ui/theme';
import { ToolButton } from '@/ui/tool-button';
import { useIsWide } from '@/ui/use-window';
import { LayoutSwitch } from '../seat-flow/layout-switch';
import { PickSwitch } from '../seat-flow/pick-switch';
import { ReadoutBlock } from '../seat-flow/readout-block';
import { entryHref } from '../seat-flow/seat-link';
import { useSeatFlow } from '../seat-flow/use-seat-flow';
import type { Size } from './camera';
import { HeatLegend } from './heat-legend';
import { LayersSheet } from './layers-sheet';
import { MapCanvas } from './map-canvas';
import { MapNotes } from './map-notes';
import { SetupSheet } from './setup-sheet';
import { useHeat } from './use-heat';

/** Both sheets change the map, so they leave it in view. In a tall window they can be taller beside it. */
const SHEET_POINTS = { usual: 330, tall: 520 };
const TALL_WINDOW_POINTS = 700;

export function MapScreen() {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const language = useLanguage();
  const { venue, house, ticket, label, seat, readouts, viewer, at, changeLayout, openView } = useSeatFlow();
  const isWide = useIsWide();
  const isTall = useWindowDimensions().height >= TALL_WINDOW_POINTS;
  const [size, setSize] = useState<Size | null>(null);
  const [sheet, setSheet] = useState<'layers' | 'setup' | null>(null);
  const [metric, setMetric] = useState<HeatMetric | null>(null);
  // A chosen level holds until the pin moves, and then the pin's own level comes to the top.
  const [chosen, setChosen] = useState({ seat, levelId: seat?.block.floor ?? null });
  const topLevel = chosen.seat === seat ? chosen.levelId : (seat?.block.floor ?? null);
  const [usualTime] = useState(usualEventTime);
  const time = at ?? usualTime;
  const heat = useHeat(house, metric, viewer, time);

  const name = venueNameOf(venue, language);
  const { stage } = house.layout;
  const description = readouts
    ? t(stage ? 'description.concert' : 'description.baseball', {
        name,
        label,
        distance: formatMetres(readouts.distanceM),
      })
    : t('description.empty', { name });
  const peek = {
    peekHeight: SHEET_POINTS[isWide && isTall ? 'tall' : 'usual'],
    onClose: () => setSheet(null),
  };
  const viewButton = (
    <Button variant="primary" icon="eye" label={t('view')} disabled={!seat} onPress={openView} />
  );

  return (
    <Screen
      title={t('title')}
      layout="wide"
      header={
        <Header
          title={label ?? t('title')}
          caption={name}
          parent={entryHref(venue.id)}
          actions={<UndoPin />}
        />
      }
      footer={!isWide && viewButton}
    >
      <View style={[styles.fill, isWide && styles.sideBySide]}>
        <View
          testID="map-frame"
          style={styles.frame}
          onLayout={({ nativeEvent: { layout } }) =>
            layout.height > 0 && setSize({ width: layout.width, height: layout.height })
          }
        >
          {size && (
            <MapCanvas key={venue.id} size={size} description={description} topLevel={topLevel} heat={heat} />
          )}
          <View style={styles.tools}>
            <ToolButton icon="layers" label={t('layers')} onPress={() => setSheet('layers')} />
            {stage?.extras && (
              <ToolButton icon="stage" label={t('setup.title')} onPress={() => setSheet('setup')} />
            )}
          </View>
        </View>
        <ScrollView
          style={[styles.panel, isWide ? styles.beside : styles.below]}
          contentContainerStyle={styles.controls}
        >
          {metric && <HeatLegend metric={metric} at={time} busy={!heat} />}
          <MapNotes />
          {!label && <Text tone="inkSoft">{t('browse')}</Text>}
          <ReadoutBlock />
          <PickSwitch />
          <LayoutSwitch
            venue={venue}
            layout={house.layout}
            query={ticket?.seats.query}
            onChange={changeLayout}
          />
          {isWide && viewButton}
        </ScrollView>
      </View>
      {sheet === 'layers' && (
        <LayersSheet
          {...peek}
          metric={metric}
          onMetric={setMetric}
          at={time}
          topLevel={topLevel}
          onTopLevel={(levelId) => setChosen({ seat, levelId })}
        />
      )}
      {sheet === 'setup' && stage?.extras && <SetupSheet {...peek} stage={stage} extras={stage.extras} />}
    </Screen>
  );
}

/** Stays for as long as the pin is off the entered seats, however many taps took it away. */
function UndoPin() {
  const { t } = useTranslation(['map', 'common']);
  const { replacedLabel, restorePin } = useSeatFlow();
  if (replacedLabel === null) return null;
  return (
    <ToolButton
      icon="undo"
      caption={t('common:undo')}
      label={t('undoPin', { seat: replacedLabel })}
      onPress={restorePin}
    />
  );
}

const useStyles = themedStyles((colours) => ({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  frame: { flex: 1, minHeight: '50%', overflow: 'hidden', backgroundColor: colours.wash },
  tools: { flexDirection: 'row', justifyContent: 'space-between', padding: 8, pointerEvents: 'box-none' },
  panel: { flexGrow: 0, borderColor: colours.hairline },
  below: { borderTopWidth: 1 },
  beside: { width: SIZE.sidePanel, borderLeftWidth: 1 },
  controls: {
    width: '100%',
    maxWidth: SIZE.column,
    alignSelf: 'center',
    gap: 8,
    paddingHorizontal: SIZE.margin,
    paddingVertical: 8,
  },
}));
