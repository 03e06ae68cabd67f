import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './icon-button';
import { lettersIn } from './letters';
import { Text } from './text';
import { SIZE, themedStyles } from './theme';

/** A wider title, such as a range of seats, is set smaller. */
const LINE_LETTERS = 29;

interface Props {
  title: string;
  /** A small line above the title, such as the venue's name. */
  caption?: string;
  /** For the root of a tab: a large title and no back button. */
  large?: boolean;
  /** Where Back leads when the screen was opened by a link and has nothing behind it. */
  parent?: Href;
  /** Buttons at the right. */
  actions?: ReactNode;
}

export function Header({ title, caption, large, parent = '/', actions }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const goBack = () => (router.canGoBack() ? router.back() : router.replace(parent));
  return (
    <View style={[styles.header, large ? styles.large : styles.ruled]}>
      {!large && <IconButton icon="back" label={t('back')} onPress={goBack} />}
      <View style={styles.words}>
        {!!caption && (
          <Text variant="caption" tone="inkSoft" numberOfLines={1} confined>
            {caption}
          </Text>
        )}
        <Text
          variant={large ? 'title' : 'heading'}
          level={1}
          numberOfLines={3}
          confined
          style={!large && lettersIn(title) > LINE_LETTERS && styles.long}
        >
          {title}
        </Text>
      </View>
      {actions}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  header: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: 4, padding: 4 },
  large: { minHeight: 64, paddingLeft: SIZE.margin, paddingTop: 16 },
  ruled: { borderBottomWidth: 1, borderColor: colours.hairline },
  words: { flex: 1 },
  long: { fontSize: 14, lineHeight: 19 },
}));
