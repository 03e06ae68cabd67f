import { StyleSheet, View } from 'react-native';
import type { Reading } from '@/domain/seat-text/types';
import { useLanguage } from '@/i18n/language';
import { Icon } from '@/ui/icon';
import { ListRow, RowGroup } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { Flow } from '../seat-flow/flow-provider';

/** The places that ambiguous or self-contradicting text could mean. */
export function Choices({ reading }: { reading: Extract<Reading, { status: 'choose' }> }) {
  const language = useLanguage();
  const { send } = Flow.useActorRef();
  const question = reading.message[language];
  return (
    <View role="group" aria-label={question} style={styles.choices}>
      <Text variant="label" tone="caution">
        {question}
      </Text>
      <RowGroup>
        {reading.choices.map((found, index) => (
          <ListRow
            key={index}
            label={found.label[language]}
            leading={<Icon name="pin" />}
            onPress={() => send({ type: 'seats.chosen', found })}
          />
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({ choices: { gap: 8 } });
