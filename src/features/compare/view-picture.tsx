import { pickSeats } from '@/domain/seats/pick';
import { NAKED_EYE } from '@/domain/sight/optics';
import type { Viewer } from '@/domain/sight/viewer';
import { Spinner } from '@/ui/spinner';
import { Text } from '@/ui/text';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { useCapture } from '../scene/use-capture';
import type { Column } from './use-columns';

/** Every column crops the same square alike, so things that look the same size are the same size. */
const SIZE_PX = { widthPx: 480, heightPx: 480 };

/** The naked-eye view from a column's typical seat. It fills its parent. */
export function ViewPicture({ column: { house, seats }, viewer }: { column: Column; viewer: Viewer }) {
  const { t } = useTranslation(['compare', 'common']);
  const request = useMemo(
    () => ({
      house,
      size: SIZE_PX,
      view: { place: pickSeats(house, seats).typical, viewer, optics: NAKED_EYE },
    }),
    [house, seats, viewer],
  );
  const { dataUrl, failed } = useCapture(request);

  if (dataUrl)
    return <Image testID="compare-picture" source={{ uri: dataUrl }} style={StyleSheet.absoluteFill} />;
  if (!failed) return <Spinner label={t('common:loading')} />;
  return (
    <Text variant="caption" tone="inkSoft">
      {t('noPicture')}
    </Text>
  );
}
