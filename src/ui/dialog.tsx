import { ScrollView, View } from 'react-native';
import { Button, type ButtonProps } from './button';
import { Overlay } from './overlay';
import { Text } from './text';
import { SIZE, themedStyles } from './theme';

interface Props {
  title: string;
  message?: string;
  /** From top to bottom. Include one that backs out. */
  actions: ButtonProps[];
  onClose: () => void;
}

/** A question, open for as long as it is mounted. `Alert.alert` does nothing in a browser. */
export function Dialog({ title, message, actions, onClose }: Props) {
  const styles = useStyles();
  return (
    <Overlay label={title} onClose={onClose} style={styles.overlay}>
      <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
        <Text variant="heading" level={2}>
          {title}
        </Text>
        {!!message && <Text tone="inkSoft">{message}</Text>}
        <View style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} {...action} />
          ))}
        </View>
      </ScrollView>
    </Overlay>
  );
}

const useStyles = themedStyles((colours) => ({
  overlay: { justifyContent: 'center', paddingHorizontal: 24 },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 360,
    maxHeight: '85%',
    borderWidth: 1,
    borderRadius: SIZE.radius,
    borderColor: colours.cobalt,
    backgroundColor: colours.paper,
  },
  content: { gap: 8, padding: 20 },
  actions: { gap: 8, marginTop: 12 },
}));
