import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AddSheet } from '../../components/records/AddMenu';
import { useWords } from '../../i18n/useWords';
import { Button, IconButton } from '../../ui/Button';
import { space } from '../../ui/theme';

type Props = {
  farmId: string;
  /** Null until the user starts choosing. */
  pickedIds: string[] | null;
  onChange(pickedIds: string[] | null): void;
};

/** Starts and ends the choosing of plots, and records on those chosen. */
export function PickingBar({ farmId, pickedIds, onChange }: Props): ReactNode {
  const { t } = useWords();
  const [isAdding, setAdding] = useState(false);
  if (pickedIds === null)
    return <Button kind="main" label={t('farmMap.pick')} onPress={() => onChange([])} />;

  const count = pickedIds.length;
  return (
    <View style={styles.bar}>
      <IconButton icon="close" label={t('common.cancel')} onPress={() => onChange(null)} />
      <View style={styles.fill}>
        <Button
          kind="main"
          label={count === 0 ? t('farmMap.pickHint') : t('farmMap.record', { count })}
          disabled={count === 0}
          onPress={() => setAdding(true)}
        />
      </View>
      {isAdding && (
        <AddSheet farmId={farmId} plotIds={pickedIds} onClose={() => setAdding(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.tiny },
  fill: { flex: 1 },
});
