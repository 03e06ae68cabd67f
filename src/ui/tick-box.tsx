import { View } from 'react-native';
import { Icon } from './icon';
import { SIZE, themedStyles } from './theme';

/** Decoration only: the control round it carries the role and the state. */
export function TickBox({ ticked, disabled }: { ticked: boolean; disabled: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.box, ticked && styles.ticked, disabled && styles.disabled]}>
      {ticked && <Icon name="check" tone="onCobalt" size={16} />}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: SIZE.radius,
    borderColor: colours.inkSoft,
  },
  disabled: { borderColor: colours.hairline, backgroundColor: colours.wash },
  ticked: { borderColor: colours.cobalt, backgroundColor: colours.cobalt },
}));
