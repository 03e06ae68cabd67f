import type { Viewer } from '@/domain/sight/viewer';
import { useLanguage } from '@/i18n/language';
import { Button } from '@/ui/button';
import { Text } from '@/ui/text';
import { SIZE, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import { MiniMap } from '../map/mini-map';
import { viewHrefOf } from '../saved/view-href';
import { SunRow } from './sun-row';
import { CELL_PADDING, ColumnBox, ComparedRow } from './table-row';
import type { Column } from './use-columns';
import { useTableRows } from './use-table-rows';
import { ViewPicture } from './view-picture';

const LARGEST_MAP = 104;

/** The pictures stay in view over the figures, and take this share of the window's height. */
const PICTURE_SHARE = 0.17;

interface Props {
  columns: Column[];
  /** Off where the header names the one venue and layout of them all. */
  namesVenues: boolean;
  viewer: Viewer;
  onChangeViewer: () => void;
}

export function CompareTable({ columns, namesVenues, viewer, onChangeViewer }: Props) {
  const { t } = useTranslation(['compare', 'common']);
  const language = useLanguage();
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const rows = useTableRows(columns, viewer);

  const seatLabels = columns.map(({ saved }) => saved.names.seat[language]);
  const mapSize = Math.min(LARGEST_MAP, Math.min(width, SIZE.column) / columns.length - 2 * CELL_PADDING);
  const [labelsAreGone, setLabelsGone] = useState(false);
  const open = ({ saved }: Column) => router.navigate(viewHrefOf({ ...saved, viewer }, language));
  const across = (contentOf: (column: Column, seat: string) => ReactNode) => (
    <View style={styles.across}>
      {columns.map((column, index) => (
        <ColumnBox key={column.saved.id} index={index}>
          {contentOf(column, seatLabels[index])}
        </ColumnBox>
      ))}
    </View>
  );

  return (
    <>
      <ScrollView
        stickyHeaderIndices={[1]}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setLabelsGone(nativeEvent.contentOffset.y > mapSize + 1.5 * SIZE.touch)
        }
      >
        <View style={styles.viewer}>
          <Text variant="caption" tone="inkSoft" confined style={styles.fill}>
            {t('viewer', { ...viewer, posture: t(`common:posture.${viewer.posture}`) })}
            {viewer.soleCm > 0 && t('soles', { ...viewer })}
          </Text>
          <Button variant="plain" label={t('change')} onPress={onChangeViewer} />
        </View>
        {/* A sticky header hands its child's style to a wrapper, so the row needs a plain parent. */}
        <View>
          {across((column, seat) => (
            // The keyboard and screen readers have the button below instead.
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={() => open(column)}
              style={({ pressed }) => [
                styles.picture,
                { height: height * PICTURE_SHARE },
                pressed && styles.dimmed,
              ]}
            >
              <ViewPicture column={column} viewer={viewer} />
              {labelsAreGone && (
                <Text variant="caption" numberOfLines={3} confined style={styles.tag}>
                  {seat}
                </Text>
              )}
            </Pressable>
          ))}
        </View>
        {across(({ house, seats, saved: { names } }, seat) => (
          <View style={styles.place}>
            <View style={styles.map}>
              <MiniMap house={house} seats={seats} size={mapSize} />
            </View>
            <Text variant="caption" confined style={styles.seat}>
              {seat}
            </Text>
            {namesVenues && (
              <Text variant="caption" tone="inkSoft" confined>
                {`${names.venue[language]}\n${names.layout[language]}`}
              </Text>
            )}
          </View>
        ))}
        {rows.map((row) => (
          <ComparedRow key={row.id} row={row} seatLabels={seatLabels} />
        ))}
        {columns.some(({ house }) => house.venue.site) && (
          <SunRow columns={columns} seatLabels={seatLabels} />
        )}
        <View style={styles.smallPrint}>
          {columns.some(({ seats }) => seats.count > 1) && (
            <Text variant="caption" tone="inkSoft">
              {t('rangeNote')}
            </Text>
          )}
          <Text variant="caption" tone="inkSoft">
            {t('common:estimate')}
          </Text>
        </View>
      </ScrollView>
      {across((column, seat) => (
        <Touchable
          label={t('open', { seat })}
          onPress={() => open(column)}
          style={styles.open}
          pressedStyle={styles.pressed}
        >
          <Text variant="label" tone="onCobalt">
            {t('view')}
          </Text>
        </Touchable>
      ))}
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  fill: { flex: 1 },
  viewer: { flexDirection: 'row', alignItems: 'center', paddingLeft: SIZE.margin, paddingRight: 4 },
  across: { flexDirection: 'row' },
  picture: {
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderColor: colours.cobalt,
    backgroundColor: colours.wash,
  },
  tag: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: CELL_PADDING,
    paddingVertical: 2,
    fontSize: 11,
    lineHeight: 14,
    backgroundColor: colours.paper,
  },
  dimmed: { opacity: 0.7 },
  place: { paddingHorizontal: CELL_PADDING, paddingVertical: 8, gap: 4 },
  map: { alignItems: 'center' },
  seat: { fontWeight: '700' },
  smallPrint: { gap: 4, padding: SIZE.margin, borderTopWidth: 1, borderColor: colours.hairline },
  open: { minHeight: 48, alignItems: 'center', justifyContent: 'center', backgroundColor: colours.cobalt },
  pressed: { backgroundColor: colours.ink },
}));
