import { Icon, type IconName } from './icon';
import { Text } from './text';
import { SIZE, themedStyles } from './theme';
import { Touchable, type TouchableProps } from './touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** The start of the label, where the whole is too long to draw. */
  caption?: string;
}

/** An icon over its name: narrower than a button, and plainer than an icon alone. */
export function ToolButton({ icon, caption, style, ...rest }: Props) {
  return (
    <Touchable {...rest} style={[useStyles().tool, style]}>
      <Icon name={icon} size={20} />
      <Text variant="caption" confined>
        {caption ?? rest.label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  tool: {
    minWidth: 52,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: SIZE.radius,
    borderColor: colours.hairline,
    backgroundColor: colours.paper,
  },
}));
