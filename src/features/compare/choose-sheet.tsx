import { formatYen } from '@/domain/format';
import { COMPARED } from '@/domain/saved/comparison';
import type { SavedSeat } from '@/domain/saved/types';
import { useLanguage } from '@/i18n/language';
import { Button } from '@/ui/button';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { SIZE } from '@/ui/theme';
import { TickBox } from '@/ui/tick-box';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReadoutWords } from '../answers/readout-words';
import { useObstructions } from '../saved/use-obstructions';
import { useSelection } from '../saved/use-selection';

interface Props {
  offered: SavedSeat[];
  shownIds: string[];
  onDone: (ids: string[]) => void;
}

export function ChooseSheet({ offered, shownIds, onDone }: Props) {
  const { t } = useTranslation('compare');
  const language = useLanguage();
  const wordsOf = useReadoutWords();
  const obstructionOf = useObstructions(offered);
  const { ids, isEnough, canToggle, toggle } = useSelection(offered, shownIds);
  const done = () => onDone(isEnough ? ids : shownIds);
  return (
    <Sheet
      title={t('chooseTitle', COMPARED)}
      onClose={done}
      footer={<Button variant="primary" label={t('done')} disabled={!isEnough} onPress={done} />}
    >
      <View style={styles.rows}>
        {offered.map((seat) => {
          const { distance, blocked } = wordsOf(seat.readouts);
          const ticked = ids.includes(seat.id);
          return (
            <ListRow
              key={seat.id}
              role="checkbox"
              aria-checked={ticked}
              disabled={!canToggle(seat)}
              label={seat.names.seat[language]}
              caption={`${distance.figure} · ${blocked.caption} ${blocked.figure}`}
              caution={obstructionOf(seat)}
              figure={seat.priceYen === null ? undefined : formatYen(seat.priceYen)}
              leading={<TickBox ticked={ticked} disabled={!canToggle(seat)} />}
              icon={null}
              onPress={() => toggle(seat.id)}
            />
          );
        })}
      </View>
    </Sheet>
  );
}

// The rows fill the sheet, and the last shares its rule with the footer.
const styles = StyleSheet.create({ rows: { margin: -SIZE.margin, marginBottom: -SIZE.margin - 1 } });
