import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWords } from '../../i18n/useWords';
import { type Action, Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { space, useTone } from '../../ui/theme';
import { titleOf } from './checkWords';
import type { Section } from './sections';

export function SectionHeading({ section }: { section: Section }): ReactNode {
  const words = useWords();
  const tone = section.entries[0].findings[0].kind === 'gap' ? 'warning' : 'error';

  return (
    <View style={styles.heading}>
      <Icon
        name={tone === 'error' ? 'alert-octagon-outline' : 'pencil-outline'}
        color={useTone(tone).color}
      />
      <Text kind="strong" tone={tone} role="heading" style={styles.title}>
        {titleOf(section, words)}
      </Text>
    </View>
  );
}

export function SectionButtons({ actions }: { actions: Action[] }): ReactNode {
  return (
    <View style={styles.buttons}>
      {actions.map((action) => (
        <Button key={action.label} kind="plain" {...action} />
      ))}
    </View>
  );
}

type FoldProps = { count: number; isOpen: boolean; onPress(): void };

export function SiexFold({ count, isOpen, onPress }: FoldProps): ReactNode {
  const { t } = useWords();
  return (
    <View style={styles.fold}>
      <Row
        title={t('checks.siex.only')}
        subtitle={t('checks.siex.count', { count })}
        expanded={isOpen}
        end={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />}
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    gap: space.small,
    padding: space.large,
    paddingBottom: space.small,
  },
  title: { flex: 1 },
  fold: { paddingTop: space.huge },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: space.small,
  },
});
