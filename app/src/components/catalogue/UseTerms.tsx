import type { AuthorisedUse } from '@notebook/domain/catalogue/release';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { countsText, dosesText, intervalsText } from '../../describe/offerWords';
import { useWords } from '../../i18n/useWords';
import { Icon, type IconName } from '../../ui/Icon';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';

type Props = {
  uses: AuthorisedUse[];
  /** The applications that each use has left. Away from any plot, that is all that it allows. */
  left: (number | null)[];
  isOnPlots: boolean;
};

/** What decides between products: dose, safety interval and applications. */
export function UseTerms({ uses, left, isOnPlots }: Props): ReactNode {
  const words = useWords();
  if (uses.length === 0) return null;

  return (
    <View style={styles.terms}>
      <Term icon="beaker-outline" text={dosesText(uses, words)} />
      <Term icon="timer-sand" text={intervalsText(uses, words)} />
      {left.every((count) => count === 0) ? (
        <Tag tone="error" icon="cancel" label={words.t('products.noneLeft')} />
      ) : (
        <Term icon="repeat" text={countsText(isOnPlots ? 'left' : 'most', left, words)} />
      )}
    </View>
  );
}

function Term({ icon, text }: { icon: IconName; text: string }): ReactNode {
  if (text === '') return null;
  return (
    <View style={styles.term}>
      <Icon name={icon} size={16} />
      <Text kind="label" style={styles.words}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  terms: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.medium },
  term: { flexDirection: 'row', alignItems: 'center', gap: space.tiny, maxWidth: '100%' },
  words: { flexShrink: 1 },
});
