import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWords } from '../../i18n/useWords';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Tappable } from '../../ui/Tappable';
import { space, useColors } from '../../ui/theme';

type Props = {
  title: string;
  subtitle: string;
  ticked: boolean;
  onTick(ticked: boolean): void;
  onOpen(): void;
  children: ReactNode;
};

/** Something to import. Its box skips it, and the rest opens it. */
export function TickableRow(props: Props): ReactNode {
  const { title, subtitle, ticked, onTick, onOpen, children } = props;
  const { t } = useWords();
  const colors = useColors();

  return (
    <View style={[styles.row, { backgroundColor: colors.surface }]}>
      <View style={styles.words}>
        <Row title={title} subtitle={subtitle} onPress={onOpen}>
          {children}
        </Row>
      </View>
      <Tappable
        role="checkbox"
        aria-checked={ticked}
        aria-label={t('plotImport.tick', { name: title })}
        onPress={() => onTick(!ticked)}
        style={styles.box}
      >
        <Icon
          name={ticked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={28}
          color={colors.primary}
        />
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row-reverse' },
  words: { flex: 1, marginLeft: -space.medium },
  box: { justifyContent: 'center', paddingLeft: space.large, paddingRight: space.small },
});
