import { longTextLimit } from '@notebook/domain/values/text';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { useLocalData } from '../../database/localData';
import { saveRow } from '../../database/saveRow';
import { useDraft } from '../../forms/useDraft';
import { useSaveOnce } from '../../forms/useSaveOnce';
import { useWords } from '../../i18n/useWords';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { useFieldBox } from '../../ui/fields/FieldFrame';
import { SideBySide } from '../../ui/layout';
import { space, typeScale, useColors } from '../../ui/theme';

export function Composer({ farmId }: { farmId: string }): ReactNode {
  const { t } = useWords();
  const colors = useColors();
  const local = useLocalData();
  const draft = useDraft({
    title: t('messages.message'),
    farmId,
    subject: { table: 'messages' },
    initial: { text: '', isAlert: false },
  });
  const { text, isAlert } = draft.values;
  const box = useFieldBox({ hasError: false });

  function send(): boolean {
    const body = { ...draft.values, sentAt: local.clock.now().toISOString() };
    draft.finish(() => saveRow(local, 'messages', { farmId, body }));
    draft.startAgain();
    return true;
  }

  return (
    <View
      style={[
        styles.composer,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
      ]}
    >
      <TextInput
        multiline
        aria-label={t('messages.message')}
        placeholder={t('messages.write')}
        placeholderTextColor={colors.onSurfaceVariant}
        maxLength={longTextLimit}
        value={text}
        onChangeText={(typed) =>
          typed === '' ? draft.startAgain() : draft.update({ text: typed })
        }
        style={[box, styles.input, { color: colors.onSurface }]}
      />
      {text.trim() !== '' && (
        <SideBySide alwaysFit>
          <Chip
            role="checkbox"
            icon="bell-outline"
            label={t('messages.asAlert')}
            selected={isAlert}
            onPress={() => draft.update({ isAlert: !isAlert })}
          />
          <SendButton send={send} />
        </SideBySide>
      )}
    </View>
  );
}

/** It leaves with each message, so the next one has a new guard against a double tap. */
function SendButton({ send }: { send(): boolean }): ReactNode {
  const { t } = useWords();
  const saveOnce = useSaveOnce();
  return <Button icon="send" label={t('messages.send')} onPress={() => saveOnce(send)} />;
}

const styles = StyleSheet.create({
  composer: {
    gap: space.small,
    paddingHorizontal: space.large,
    paddingVertical: space.small,
    borderTopWidth: 1,
  },
  input: { maxHeight: 120, paddingVertical: space.medium, fontSize: typeScale.body.fontSize },
});
