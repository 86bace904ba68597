import type { PlannedRow } from '@notebook/domain/plot-lists/planImport';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { describePlannedRow } from '../../describe/listWords';
import { joinParts } from '../../describe/recordWords';
import { useWords } from '../../i18n/useWords';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Tag } from '../../ui/Tag';
import { Tappable } from '../../ui/Tappable';
import { space, useColors } from '../../ui/theme';

type Props = { planned: PlannedRow; onTick(ticked: boolean): void; onOpen(): void };

/** A row of a list, with what it will save. Its box skips it, and the rest opens it. */
export function ListedPlotRow({ planned, onTick, onOpen }: Props): ReactNode {
  const words = useWords();
  const colors = useColors();
  const { row, ticked } = planned;

  return (
    <View style={[styles.row, { backgroundColor: colors.surface }]}>
      <View style={styles.words}>
        <Row
          title={row.name}
          subtitle={describePlannedRow(planned, words).join('\n')}
          onPress={onOpen}
        >
          <StateTag planned={planned} />
        </Row>
      </View>
      <Tappable
        role="checkbox"
        aria-checked={ticked}
        aria-label={words.t('plotImport.tick', { name: row.name })}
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

function StateTag({ planned }: Pick<Props, 'planned'>): ReactNode {
  const { t } = useWords();
  const { row, ticked } = planned;

  if (planned.kind === 'matched') {
    const { plot, by } = planned.match;
    const archived = plot.archived ? t('plots.archived') : '';
    // With the same name and area there is nothing to doubt.
    if (by === 'name' && row.areaHa !== planned.update.before.areaHa)
      return (
        <Tag
          icon="help-circle-outline"
          tone="warning"
          label={joinParts(t('plotImport.namesake'), archived)}
        />
      );
    const known = t(plot.name === row.name ? 'plotImport.known' : 'plotImport.knownAs', {
      name: plot.name,
    });
    return <Tag icon="link-variant" label={joinParts(known, archived)} />;
  }
  if (planned.kind === 'waiting' && ticked)
    return <Tag icon="help-circle-outline" tone="warning" label={t('plotImport.waiting')} />;
  return !row.isFarmland && <Tag icon="road-variant" label={t('plotImport.notFarmland')} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row-reverse' },
  words: { flex: 1, marginLeft: -space.medium },
  box: { justifyContent: 'center', paddingLeft: space.large, paddingRight: space.small },
});
