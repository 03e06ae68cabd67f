import { Icon } from '@/ui/icon';
import { SHRINK_TO_FIT } from '@/ui/shrink-to-fit';
import { Text } from '@/ui/text';
import { themedStyles } from '@/ui/theme';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import type { Cell, TableRow } from './use-table-rows';

export const CELL_PADDING = 6;

/** One column's share of a row, with the rule that parts it from the one before. */
export function ColumnBox({ index, style, ...rest }: ViewProps & { index: number }) {
  const styles = useStyles();
  return <View {...rest} style={[styles.box, index > 0 && styles.parted, style]} />;
}

/** Four columns leave a phone no room for a fifth, so the row's name runs above its cells. */
export function ComparedRow({ row, seatLabels }: { row: TableRow; seatLabels: string[] }) {
  const { t } = useTranslation('compare');
  const styles = useStyles();
  const tone = row.caution ? 'caution' : row.figures ? 'cobalt' : 'ink';
  const spoken = (cell: Cell | null) =>
    cell ? [cell.value, cell.note, cell.best && row.bestWord] : [t('notApplicable')];
  return (
    <View testID={`compare-${row.id}`}>
      <View style={styles.band}>
        {row.caution && <Icon name="warning" tone="caution" size={16} />}
        <Text variant="caption" tone={row.caution ? 'caution' : 'ink'} level={2} confined style={styles.name}>
          {row.label}
        </Text>
        {row.bestWord && (
          <View aria-hidden style={styles.key}>
            <Icon name="check" size={12} />
            <Text variant="caption" tone="cobalt" confined>
              {row.bestWord}
            </Text>
          </View>
        )}
      </View>
      <View style={styles.cells}>
        {row.cells.map((cell, index) => (
          <ColumnBox
            key={index}
            index={index}
            accessible
            role="group"
            aria-label={[...spoken(cell), seatLabels[index]].filter(Boolean).join(', ')}
            style={cell?.best && styles.best}
          >
            <View style={styles.cell}>
              {(cell?.value ?? '–').split('\n').map((line, lineIndex) => (
                <Text
                  key={lineIndex}
                  {...(row.figures && SHRINK_TO_FIT)}
                  confined
                  variant={row.figures ? 'figureSmall' : 'caption'}
                  tone={cell ? tone : 'inkSoft'}
                  style={lineIndex > 0 && styles.nextLine}
                >
                  {line}
                </Text>
              ))}
              {cell?.note && (
                <Text variant="caption" tone="inkSoft" confined>
                  {cell.note}
                </Text>
              )}
            </View>
            {cell?.best && (
              <View style={styles.mark}>
                <Icon name="check" tone="onCobalt" size={12} />
              </View>
            )}
          </ColumnBox>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  box: { flex: 1 },
  parted: { borderLeftWidth: 1, borderColor: colours.hairline },
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: CELL_PADDING,
    paddingVertical: 4,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colours.hairline,
    backgroundColor: colours.wash,
  },
  name: { flex: 1, fontWeight: '700' },
  key: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  cells: { flexDirection: 'row' },
  cell: { paddingHorizontal: CELL_PADDING, paddingVertical: 12 },
  // In a narrow cell every sentence wraps, so only a gap shows where the next begins.
  nextLine: { marginTop: 8 },
  best: { backgroundColor: colours.tint },
  mark: { position: 'absolute', top: 0, right: 0, padding: 1, backgroundColor: colours.cobalt },
}));
