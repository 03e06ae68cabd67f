import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SeatSet } from '@/domain/seats/types';
import { Notice } from '@/ui/notice';
import { MiniMap } from '../map/mini-map';
import { useSeatFlow } from '../seat-flow/use-seat-flow';

/** Takes the picture's place where WebGL is missing or the 3D page keeps stopping. */
export function MapFallback({ seats, isBare }: { seats: SeatSet; isBare: boolean }) {
  const { t } = useTranslation('view');
  const { house } = useSeatFlow();
  const [size, setSize] = useState(0);
  return (
    <View testID="map-fallback" style={styles.fallback}>
      {!isBare && <Notice tone="caution" message={t('noScene')} />}
      <View
        style={styles.map}
        onLayout={({ nativeEvent: { layout } }) => setSize(Math.min(layout.width, layout.height))}
      >
        {size > 0 && <MiniMap house={house} seats={seats} size={size} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fallback: { position: 'absolute', inset: 8, gap: 8, overflow: 'hidden' },
  map: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
