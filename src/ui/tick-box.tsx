import { View } from 'react-native';
import { Icon } from './icon';
import { SIZE, themedStyles } from './theme';

/** Decoration only: the control round it carries the role and the state. */
export function TickBox({ ticked }: { ticked: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.box, ticked && styles.ticked]}>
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
  ticked: { borderColor: colours.cobalt, backgroundColor: colours.cobalt },
}));
