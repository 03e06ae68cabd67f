import { formatYen } from '@/domain/format';
import type { SortKey } from '@/domain/saved/arrange';
import type { SavedSeat } from '@/domain/saved/types';
import { useLanguage } from '@/i18n/language';
import { Caution } from '@/ui/caution';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { SHRINK_TO_FIT } from '@/ui/shrink-to-fit';
import { Text } from '@/ui/text';
import { SIZE, themedStyles } from '@/ui/theme';
import { TickBox } from '@/ui/tick-box';
import { Touchable } from '@/ui/touchable';
import { useIsLargeText } from '@/ui/use-window';
import { router } from 'expo-router';
import { memo, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { entries } from 'remeda';
import { notesUnder, useReadoutWords } from '../answers/readout-words';
import { SeatHeading } from './seat-heading';
import { SwipeToDelete } from './swipe-to-delete';
import { viewHrefOf } from './view-href';

interface Props {
  seat: SavedSeat;
  /** What structure hides from it, in words. */
  obstruction?: string;
  sortKey: SortKey;
  selected: boolean;
  selectable: boolean;
  onToggle: (id: string) => void;
  onEdit: (seat: SavedSeat) => void;
  onDelete: (seat: SavedSeat) => Promise<void>;
}

export const SeatRow = memo(function SeatRow({
  seat,
  obstruction,
  sortKey,
  selected,
  selectable,
  onToggle,
  onEdit,
  onDelete,
}: Props) {
  const { t } = useTranslation('saved');
  const language = useLanguage();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const wordsOf = useReadoutWords();
  const remove = useCallback(() => onDelete(seat), [onDelete, seat]);

  const { names, memo, missing } = seat;
  const label = names.seat[language];
  const readouts = missing ? [] : entries(wordsOf(seat.readouts));
  const price = seat.priceYen === null ? null : formatYen(seat.priceYen);
  const spoken = [
    names.venue[language],
    names.layout[language],
    label,
    missing && t('changed'),
    obstruction,
    ...readouts.flatMap(([, words]) => [words.caption, words.figure, notesUnder(words)]),
    price,
    memo,
  ];

  return (
    <SwipeToDelete onDelete={remove}>
      <View testID="saved-seat" style={[styles.row, selected && styles.selected]}>
        <Touchable
          role="checkbox"
          label={t('select', { seat: label })}
          aria-checked={selected}
          disabled={!selectable}
          onPress={() => onToggle(seat.id)}
          style={styles.tick}
        >
          <TickBox ticked={selected} disabled={!selectable} />
        </Touchable>

        <Touchable
          label={spoken.filter(Boolean).join(' ')}
          disabled={missing}
          onPress={() => router.navigate(viewHrefOf(seat, language))}
          style={styles.body}
        >
          <View style={styles.heading}>
            <SeatHeading names={names} />
          </View>
          {!!obstruction && <Caution message={obstruction} />}
          {missing ? (
            <View style={styles.notes}>
              <Icon name="warning" tone="caution" size={20} />
              <View style={styles.fill}>
                <Text variant="label" tone="caution">
                  {t('changed')}
                </Text>
                <Text variant="caption" tone="inkSoft">
                  {t('changedHint')}
                </Text>
              </View>
            </View>
          ) : (
            <View style={[styles.figures, isLargeText && styles.wrapped]}>
              {readouts.map(([name, words]) => (
                <View key={name} style={!isLargeText && styles[name]}>
                  <Text variant="caption" tone="inkSoft">
                    {words.caption}
                  </Text>
                  <Text
                    {...SHRINK_TO_FIT}
                    testID={`saved-${name}`}
                    variant="figureSmall"
                    tone={name === sortKey ? 'cobalt' : 'ink'}
                  >
                    {words.figure}
                  </Text>
                  <Text variant="caption" tone="inkSoft">
                    {notesUnder(words) ?? (seat.seatCount > 1 && t('range', { seats: seat.seatCount }))}
                  </Text>
                </View>
              ))}
            </View>
          )}
          {(price !== null || memo !== '') && (
            <View style={styles.notes}>
              {price && (
                <Text variant="figureSmall" tone={sortKey === 'price' ? 'cobalt' : 'ink'}>
                  {price}
                </Text>
              )}
              <Text style={styles.memo}>{memo}</Text>
            </View>
          )}
        </Touchable>

        <IconButton
          icon="edit"
          label={t('edit', { seat: label })}
          onPress={() => onEdit(seat)}
          style={styles.edit}
        />
      </View>
    </SwipeToDelete>
  );
});

const useStyles = themedStyles((colours) => ({
  row: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colours.hairline },
  selected: { backgroundColor: colours.wash },
  tick: { paddingTop: 20, paddingLeft: SIZE.margin, paddingRight: 8 },
  body: { flex: 1, gap: 8, paddingVertical: 12, paddingLeft: 4, paddingRight: 8 },
  heading: { paddingRight: SIZE.touch },
  edit: { position: 'absolute', top: 8, right: 4 },
  figures: { flexDirection: 'row', gap: 4 },
  wrapped: { flexWrap: 'wrap', columnGap: 16 },
  distance: { flex: 3 },
  angle: { flex: 3 },
  blocked: { flex: 4.5 },
  notes: { flexDirection: 'row', gap: 8 },
  memo: { flex: 1, paddingTop: 2, fontSize: 14, lineHeight: 20 },
  fill: { flex: 1 },
}));
