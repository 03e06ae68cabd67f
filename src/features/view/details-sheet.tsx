import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatMetres } from '@/domain/format';
import type { Seat } from '@/domain/seats/types';
import { detailAt } from '@/domain/sight/optics';
import type { Answers, Approach } from '@/domain/sight/types';
import { Button } from '@/ui/button';
import { FactList } from '@/ui/fact-list';
import { ListRow, RowGroup } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Section } from '@/ui/section';
import { Sheet, type PeekProps } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { answerRowsOf, type AnswerRow } from '../answers/answer-rows';
import { useSeatNotes } from '../seat-flow/seat-notes';
import { useSeatFlow } from '../seat-flow/use-seat-flow';
import { SunPlanner } from './sun-planner';
import { opticsAt } from './use-optics';

interface Props extends PeekProps {
  seat: Seat;
  distanceM: number;
  answers: Answers;
  /** Turns the view. Null where there is no picture. */
  onFace: ((kind: Approach['kind']) => void) | null;
}

/** The questions that fans ask of a seat, commonest first. */
export function DetailsSheet({ seat, distanceM, answers, onFace, ...sheet }: Props) {
  const { t } = useTranslation('view');
  const { t: tAnswers } = useTranslation('answers');
  const {
    house,
    optics: { power },
    adjust,
  } = useSeatFlow();
  const notes = useSeatNotes();
  const { recommendedPower, approaches } = answers;

  const rows = answerRowsOf(tAnswers, house, answers, distanceM);
  const facts = (...ids: AnswerRow['id'][]) => rows.filter(({ id }) => ids.includes(id));
  const atPower = {
    label: t('details.atPower', { power }),
    value: tAnswers(`detail.${detailAt(distanceM, power)}`),
  };

  return (
    <Sheet {...sheet} title={t('details.title')}>
      {notes.map((note) => (
        <Notice key={note} tone="caution" message={note} />
      ))}
      <Section title={t('details.binoculars')} style={styles.section}>
        <FactList facts={[...facts('binoculars', 'nakedEye'), ...(power > 1 ? [atPower] : [])]} />
        {onFace && recommendedPower > 1 && (
          <Button
            icon="binoculars"
            label={t('details.tryPower', { power: recommendedPower })}
            onPress={() => adjust({ optics: opticsAt(recommendedPower) })}
          />
        )}
      </Section>
      {approaches.length > 0 && (
        <Section title={t('details.approaches')} style={styles.section}>
          <RowGroup>
            {approaches.map(({ kind, distanceM: closestM }, index) => (
              <ListRow
                key={kind}
                label={tAnswers(`approach.${kind}`)}
                caption={index === 0 ? tAnswers('label.closest') : undefined}
                figure={formatMetres(closestM)}
                icon={onFace && 'eye'}
                disabled={!onFace}
                onPress={() => onFace?.(kind)}
              />
            ))}
          </RowGroup>
          {approaches.length === 1 && house.layout.stage?.extras && (
            <Text variant="caption" tone="inkSoft">
              {t('details.addStages')}
            </Text>
          )}
        </Section>
      )}
      <Section title={t('details.obstacles')} style={styles.section}>
        <FactList facts={facts('body', 'obstacles', 'net')} />
      </Section>
      <Section title={t('details.position')} style={styles.section}>
        <FactList facts={facts('offAxis', 'row', 'aisle', 'height', 'side')} />
      </Section>
      {(house.venue.site || facts('cover').length > 0) && (
        <Section title={t('details.weather')}>
          <FactList facts={facts('cover')} />
          {house.venue.site && <SunPlanner seat={seat} />}
        </Section>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ section: { marginBottom: 12 } });
