import { formatYen } from '@/domain/format';
import {
  MAX_MEMO_LENGTH,
  MAX_PRICE_YEN,
  memoLengthOf,
  memoSchema,
  notesSchema,
  priceSchema,
} from '@/domain/saved/notes';
import type { Notes } from '@/domain/saved/types';
import { useAnnouncement } from '@/ui/announce';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { useSingleRun } from '@/ui/use-single-run';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

interface Props {
  title: string;
  initial: Notes;
  /** A refusal that is known before anything is typed. */
  warning?: string | null;
  /** Resolves to a refusal, which keeps the sheet open with what was typed, or to null. */
  onSubmit: (notes: Notes) => Promise<string | null>;
  onDelete?: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** The memo and price of one entry. */
export function NotesSheet({ title, initial, warning, onSubmit, onDelete, onClose, children }: Props) {
  const { t } = useTranslation('saved');
  const [start] = useState({ memo: initial.memo, priceYen: String(initial.priceYen ?? '') });
  const [memo, setMemo] = useState(start.memo);
  const [priceYen, setPriceYen] = useState(start.priceYen);
  const [refusal, setRefusal] = useState(warning);
  const [asking, setAsking] = useState(false);

  const length = memoLengthOf(memoSchema.cast(memo));
  const memoError = memoSchema.isValidSync(memo) ? null : t('memoTooLong', { max: MAX_MEMO_LENGTH, length });
  const priceError = priceSchema.isValidSync(priceYen)
    ? null
    : t('badPrice', { max: formatYen(MAX_PRICE_YEN) });
  const invalid = memoError !== null || priceError !== null;
  const edited = memo !== start.memo || priceYen !== start.priceYen;

  const [submit, busy] = useSingleRun(async () => {
    if (invalid) return;
    const answer = await onSubmit(notesSchema.cast({ memo, priceYen }));
    if (answer === null) onClose();
    else setRefusal(answer);
  });

  const footer = (
    <>
      {refusal && <Notice tone="danger" message={refusal} />}
      <View style={styles.actions}>
        {onDelete && <Button variant="danger" icon="trash" label={t('delete')} onPress={onDelete} />}
        <Button
          variant="primary"
          label={t('save')}
          disabled={invalid}
          busy={busy}
          onPress={submit}
          style={styles.submit}
        />
      </View>
    </>
  );

  return (
    <Sheet
      title={title}
      footer={asking ? <DiscardQuestion onKeep={() => setAsking(false)} onDiscard={onClose} /> : footer}
      onClose={edited ? () => setAsking(!asking) : onClose}
    >
      {children}
      <TextField
        label={t('memo')}
        placeholder={t('memoExample')}
        multiline
        value={memo}
        onChangeText={setMemo}
        hint={`${length} / ${MAX_MEMO_LENGTH}`}
        error={memoError}
      />
      <TextField
        label={t('price')}
        figures
        inputMode="numeric"
        returnKeyType="done"
        value={priceYen}
        onChangeText={setPriceYen}
        onSubmitEditing={submit}
        error={priceError}
      />
    </Sheet>
  );
}

/** Asked inside the sheet: of two modals that close at once, iOS can leave the lower one over the app for good. */
function DiscardQuestion({ onKeep, onDiscard }: { onKeep: () => void; onDiscard: () => void }) {
  const { t } = useTranslation('saved');
  useAnnouncement(t('discard.title'));
  return (
    <>
      <Text variant="label" role="alert" aria-live="polite">
        {t('discard.title')}
      </Text>
      <View style={styles.actions}>
        <Button variant="danger" label={t('discard.confirm')} onPress={onDiscard} />
        <Button variant="primary" label={t('discard.keep')} onPress={onKeep} style={styles.submit} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', gap: 8 }, submit: { flex: 1 } });
