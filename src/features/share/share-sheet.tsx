import { CARD_SIZE } from '@/scene/messages';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Spinner } from '@/ui/spinner';
import { themedStyles } from '@/ui/theme';
import { useToast } from '@/ui/toast';
import { useSingleRun } from '@/ui/use-single-run';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, useWindowDimensions, View } from 'react-native';
import { clamp } from 'remeda';
import { useCapture } from '../scene/use-capture';
import { useServices } from '../services/use-services';
import { PrivacySwitch } from './privacy-switch';
import { useShareCard, type SharedView } from './use-share-card';

/** The height that the sheet's header, switch and button leave to the preview is the window's less this. */
const AROUND_PREVIEW = 320;
const PREVIEW_HEIGHT = { min: 200, max: 400 };

export function ShareSheet({ onClose, ...shared }: SharedView & { onClose: () => void }) {
  const { t } = useTranslation(['share', 'common']);
  const styles = useStyles();
  const toast = useToast();
  const { shareImage } = useServices();
  const height = clamp(useWindowDimensions().height - AROUND_PREVIEW, PREVIEW_HEIGHT);

  const [subject] = useState(shared);
  const card = useShareCard(subject);
  const request = useMemo(() => ({ ...subject, card }), [subject, card]);
  const { dataUrl, failed, retry } = useCapture(request);
  const [unsent, setUnsent] = useState(false);

  // Android throws if a second tap asks for its share sheet while one is opening.
  const [send] = useSingleRun(async () => {
    if (!dataUrl) return;
    setUnsent(false);
    try {
      // The system's sheet may have been cancelled, which must change nothing, so this one stays open.
      if ((await shareImage(dataUrl)) === 'offered') return;
      toast({ message: t('downloaded') });
      onClose();
    } catch {
      setUnsent(true);
    }
  });

  const footer = (
    <>
      {(failed || unsent) && <Notice tone="danger" message={t('failed')} />}
      {failed ? (
        <Button variant="primary" label={t('common:retry')} onPress={retry} />
      ) : (
        <Button variant="primary" icon="share" label={t('send')} disabled={!dataUrl} onPress={send} />
      )}
    </>
  );

  return (
    <Sheet title={t('title')} footer={footer} onClose={onClose}>
      {!failed && (
        <View style={[styles.preview, { height }]}>
          {dataUrl ? (
            <Image
              source={{ uri: dataUrl }}
              accessible
              aria-label={t('preview', { seat: card.seatLabel })}
              style={styles.image}
            />
          ) : (
            <Spinner label={t('common:loading')} />
          )}
        </View>
      )}
      <PrivacySwitch />
    </Sheet>
  );
}

const useStyles = themedStyles((colours) => ({
  preview: {
    aspectRatio: CARD_SIZE.widthPx / CARD_SIZE.heightPx,
    alignSelf: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colours.hairline,
    backgroundColor: colours.wash,
  },
  image: { flex: 1 },
}));
