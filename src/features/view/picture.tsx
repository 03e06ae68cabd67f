import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatPower } from '@/domain/format';
import type { Approach } from '@/domain/sight/types';
import { IconButton } from '@/ui/icon-button';
import { Spinner } from '@/ui/spinner';
import { Text } from '@/ui/text';
import { ForceDark, SIZE, themedStyles } from '@/ui/theme';
import { useIsLargeText } from '@/ui/use-window';
import { SceneSurface } from '../scene/scene-surface';
import { useScene } from '../scene/use-scene';
import { PickSwitch } from '../seat-flow/pick-switch';
import { SeatFlowContext, useSeatFlow } from '../seat-flow/use-seat-flow';
import { useOptics } from './use-optics';

interface Props {
  summary: string;
  /** What the view is turned to, if not the usual target. */
  faced: Approach | undefined;
  /** Leaves out the controls, while a sheet has made the picture small. */
  isBare: boolean;
  onRecentre: () => void;
}

/** The 3D view, with its spoken description and what floats over it. */
export function Picture({ summary, faced, isBare, onRecentre }: Props) {
  const { t } = useTranslation(['view', 'answers']);
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const flow = useSeatFlow();
  const { status } = useScene();
  const { zoom } = useOptics();
  const description = t('description', { seat: flow.label, power: formatPower(flow.optics.power), summary });

  return (
    <View accessible role="img" aria-label={description} style={StyleSheet.absoluteFill}>
      <SceneSurface style={StyleSheet.absoluteFill} onZoom={zoom}>
        {/* The scene's provider mounts these above the navigator, outside this screen's contexts. */}
        <SeatFlowContext value={flow}>
          <ForceDark>
            {status === 'loading' && (
              <View style={styles.loading}>
                <Spinner label={t('drawing')} />
              </View>
            )}
            {!isBare && (
              <View style={styles.controls}>
                <View style={styles.leading}>
                  {!isLargeText && <PickSwitch />}
                  {faced && (
                    <Text variant="caption" aria-live="polite" style={styles.faced}>
                      {t('lookingAt', { target: t(`answers:approach.${faced.kind}`) })}
                    </Text>
                  )}
                </View>
                <IconButton framed icon="recentre" label={t('recentre')} onPress={onRecentre} />
              </View>
            )}
          </ForceDark>
        </SeatFlowContext>
      </SceneSurface>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  loading: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    backgroundColor: colours.scrim,
    pointerEvents: 'none',
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: 8,
    padding: 8,
    pointerEvents: 'box-none',
  },
  leading: { flexShrink: 1, alignItems: 'flex-start', gap: 8, pointerEvents: 'box-none' },
  faced: {
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: SIZE.radius,
    backgroundColor: colours.paper,
  },
}));
