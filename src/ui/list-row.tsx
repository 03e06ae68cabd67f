import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Caution } from './caution';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { SIZE, themedStyles } from './theme';
import { Touchable, type TouchableProps } from './touchable';
import { useIsLargeText } from './use-window';

interface Props extends Omit<TouchableProps, 'children'> {
  caption?: string;
  caution?: string;
  /** A figure at the right, with its unit. */
  figure?: string;
  leading?: ReactNode;
  /** What a tap does, shown at the right edge. */
  icon?: IconName | null;
}

/** A ruled row that runs edge to edge. */
export function ListRow({
  label,
  caption,
  caution,
  figure,
  leading,
  icon = 'chevronRight',
  style,
  ...rest
}: Props) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const figureText = !!figure && (
    <Text variant="figureSmall" tone="cobalt">
      {figure}
    </Text>
  );
  return (
    <Touchable
      {...rest}
      label={[label, caption, caution, figure].filter(Boolean).join(' ')}
      style={[styles.row, style]}
    >
      {leading}
      <View style={styles.words}>
        <Text variant="label">{label}</Text>
        {!!caption && (
          <Text variant="caption" tone="inkSoft">
            {caption}
          </Text>
        )}
        {!!caution && <Caution message={caution} />}
        {isLargeText && figureText}
      </View>
      {!isLargeText && figureText}
      {icon && <Icon name={icon} size={20} />}
    </Touchable>
  );
}

/** Lets rows reach the edges from inside a padded screen or sheet. */
export function RowGroup({ children }: { children: ReactNode }) {
  return <View style={useStyles().group}>{children}</View>;
}

const useStyles = themedStyles((colours) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SIZE.margin,
    paddingVertical: 8,
    borderBottomWidth: 1,
    borderColor: colours.hairline,
  },
  words: { flex: 1 },
  group: { marginHorizontal: -SIZE.margin, borderTopWidth: 1, borderColor: colours.hairline },
}));
