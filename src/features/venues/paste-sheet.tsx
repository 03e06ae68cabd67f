import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_PASTE_CHARS } from '@/domain/seat-text/limits';
import { ERRORS } from '@/domain/seat-text/messages';
import { useLanguage } from '@/i18n/language';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { TextField } from '@/ui/text-field';

interface Props {
  isOpen: boolean;
  onSubmit: (text: string) => void;
  onClose: () => void;
}

/** A box to paste into where the clipboard is empty or denied. It keeps its text while closed. */
export function PasteSheet({ isOpen, onSubmit, onClose }: Props) {
  const { t } = useTranslation(['venues', 'entry']);
  const language = useLanguage();
  const [text, setText] = useState('');
  if (!isOpen) return null;

  const isTooLong = text.length > MAX_PASTE_CHARS;
  function submit() {
    setText('');
    onSubmit(text);
  }
  return (
    <Sheet
      title={t('box.title')}
      onClose={onClose}
      footer={
        <Button
          variant="primary"
          label={t('box.next')}
          disabled={isTooLong || !text.trim()}
          onPress={submit}
        />
      }
    >
      <TextField
        label={t('entry:text')}
        hint={t('box.hint')}
        error={isTooLong ? ERRORS.tooLong[language] : null}
        multiline
        autoFocus
        value={text}
        onChangeText={setText}
      />
    </Sheet>
  );
}
