import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isDeepEqual } from 'remeda';
import { formatPower } from '@/domain/format';
import { MAGNIFICATIONS } from '@/domain/sight/optics';
import { Icon } from '@/ui/icon';
import { Segmented } from '@/ui/segmented';
import { Text } from '@/ui/text';
import { SIZE, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { opticsAt, useOptics } from './use-optics';

/** The commonest concert pair that the fixed steps leave out. */
const FIRST_OWN_POWER = 10;

export function MagnificationBar({ onEditBinoculars }: { onEditBinoculars: () => void }) {
  const { t } = useTranslation('view');
  const styles = useStyles();
  const { optics, own, isFixedStep, lookThrough } = useOptics();
  const pair = isFixedStep ? own : optics;

  /** One tap raises a pair that is already set up; a tap while it is raised edits it. */
  function pressOwn() {
    lookThrough(pair ?? opticsAt(FIRST_OWN_POWER));
    if (!pair || isDeepEqual(pair, optics)) onEditBinoculars();
  }

  return (
    <View style={styles.bar}>
      <Segmented
        label={t('magnification')}
        figures
        options={MAGNIFICATIONS.map((power) => ({ value: power, label: formatPower(power) }))}
        value={isFixedStep ? optics.power : null}
        onChange={(power) => lookThrough(opticsAt(power))}
        style={styles.steps}
      />
      <Touchable
        label={pair ? `${t('binoculars.title')} ${formatPower(pair.power)}` : t('binoculars.title')}
        onPress={pressOwn}
        style={[styles.own, !isFixedStep && styles.raised]}
      >
        <Icon name="binoculars" size={20} />
        <View>
          <Text variant="caption">{t('binoculars.title')}</Text>
          {pair && (
            <Text variant="figureSmall" style={styles.power}>
              {formatPower(pair.power)}
            </Text>
          )}
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  steps: { flexGrow: 1 },
  own: {
    flexGrow: 1,
    justifyContent: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 4,
    borderWidth: 1,
    borderRadius: SIZE.radius,
    borderColor: colours.hairline,
  },
  raised: { borderBottomWidth: 3, borderColor: colours.cobalt, backgroundColor: colours.tint },
  power: { lineHeight: 21 },
}));
