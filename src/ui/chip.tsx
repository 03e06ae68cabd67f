import { Icon, type IconName } from './icon';
import { Text } from './text';
import { SIZE, themedStyles } from './theme';
import { Touchable, type TouchableProps } from './touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  /** Makes it a checkbox, or with `role="radio"` one of a set. Without it the chip is a button. */
  selected?: boolean;
  icon?: IconName;
}

export function Chip({ selected, icon, style, ...rest }: Props) {
  const styles = useStyles();
  const mark = selected ? 'check' : icon;
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      {...rest}
      style={[styles.chip, selected && styles.selected, style]}
    >
      {mark && <Icon name={mark} size={16} />}
      <Text tone={rest.disabled ? 'inkSoft' : 'ink'} style={styles.text}>
        {rest.label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderWidth: 1,
    borderRadius: SIZE.radius,
    borderColor: colours.hairline,
    backgroundColor: colours.paper,
  },
  selected: { backgroundColor: colours.tint, borderColor: colours.cobalt },
  text: { flexShrink: 1, minWidth: 0 },
}));
