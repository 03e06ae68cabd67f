import { Icon, type IconName } from './icon';
import type { Tone } from '@/domain/palette';
import { SIZE, themedStyles } from './theme';
import { Touchable, type TouchableProps } from './touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  tone?: Tone;
  /** Gives it a ground and a rule, for use over a map or a picture. */
  framed?: boolean;
}

export function IconButton({ icon, tone, framed, style, ...rest }: Props) {
  const styles = useStyles();
  return (
    <Touchable {...rest} style={[styles.button, framed && styles.framed, style]}>
      <Icon name={icon} tone={rest.disabled ? 'hairline' : tone} />
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: SIZE.radius },
  framed: { backgroundColor: colours.paper, borderWidth: 1, borderColor: colours.hairline },
}));
