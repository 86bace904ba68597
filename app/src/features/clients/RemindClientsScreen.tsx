import { type ReactNode, useMemo, useState } from 'react';

import { useLocalData } from '../../database/localData';
import { saveRow } from '../../database/saveRow';
import { useLiveQuery } from '../../database/useLiveQuery';
import { DraftNotice } from '../../forms/DraftNotice';
import { useAttempt } from '../../forms/useAttempt';
import { useDraft } from '../../forms/useDraft';
import { useLongJob } from '../../forms/useLongJob';
import { useSaveOnce } from '../../forms/useSaveOnce';
import { useWords } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import { useServices } from '../../services/services';
import { useToday } from '../../services/useToday';
import { Button } from '../../ui/Button';
import { toggled } from '../../ui/fields/options';
import { SwitchField } from '../../ui/fields/SwitchField';
import { TextField } from '../../ui/fields/TextField';
import { Column } from '../../ui/layout';
import { List, ListHeading } from '../../ui/List';
import { Notice } from '../../ui/Notice';
import { useOverlays } from '../../ui/Overlays';
import { Screen } from '../../ui/Screen';
import { EmptyState } from '../../ui/states';
import { ReminderRow, ReminderSheet } from './ReminderRow';
import {
  longestOpening,
  readAddressees,
  type Reminder,
  remindersFor,
  textOf,
  wasSentToday,
  type Wording,
} from './reminders';

type Values = Wording & { isAlert: boolean; skippedIds: string[] };

/** A message to each client, saying what their own farm lacks. */
export function RemindClientsScreen({
  route,
  navigation,
}: ScreenPropsOf<'RemindClients'>): ReactNode {
  const words = useWords();
  const { t } = words;
  const local = useLocalData();
  const job = useLongJob();
  const saveOnce = useSaveOnce();
  const attempt = useAttempt();
  const { toast } = useOverlays();
  const { shareSheet } = useServices();
  const [editedId, setEditedId] = useState<string | null>(null);
  const draft = useDraft<Values>({
    title: t('clients.remind.title'),
    farmId: null,
    subject: { table: 'messages', part: 'reminders' },
    initial: { opening: t('clients.remind.opening'), edits: {}, isAlert: true, skippedIds: [] },
  });
  const { opening, edits, isAlert, skippedIds } = draft.values;

  const addressees = useLiveQuery(readAddressees, local.userId, route.params.farmIds, useToday());
  const reminders = useMemo(
    () => remindersFor(addressees, edits, words),
    [addressees, edits, words],
  );
  const reached = reminders.filter(({ readerNames }) => readerNames.length > 0);
  const unreached = reminders.filter(({ readerNames }) => readerNames.length === 0);
  const toSend = reached.filter((one) => !wasSentToday(one) && !skippedIds.includes(one.farmId));
  const edited = reminders.find(({ farmId }) => farmId === editedId);

  function finish(): void {
    draft.finish();
    navigation.goBack();
  }

  async function send(): Promise<boolean> {
    const sentAt = local.clock.now().toISOString();
    const batch = toSend.length > 1 && { batchId: local.randomId() };
    const save = (reminder: Reminder) =>
      saveRow(local, 'messages', {
        farmId: reminder.farmId,
        body: { text: textOf(reminder, opening), isAlert, sentAt, ...batch },
      });
    const { done, stopped } = await job.run(toSend, save, { title: t('clients.remind.sending') });
    toast(t('clients.remind.queued', { count: done }));
    // The texts of those with no app are still to be shared.
    if (stopped || unreached.length > 0) return false;
    finish();
    return true;
  }

  const sections: [string, Reminder[]][] = [
    [t('clients.remind.withApp', { total: reached.length }), reached],
    [t('clients.remind.withNoApp', { total: unreached.length }), unreached],
  ];
  const footer =
    toSend.length > 0 ? (
      <Button
        kind="main"
        icon="send"
        label={t('clients.remind.send', { count: toSend.length })}
        onPress={() => saveOnce(send)}
      />
    ) : (
      <Button kind="main" label={t('common.done')} onPress={finish} />
    );

  return (
    <Screen title={draft.title} scrolls={false} footer={footer}>
      <List
        data={sections.flatMap(([heading, rows]) => (rows.length > 0 ? [heading, ...rows] : []))}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.farmId)}
        getItemType={(item) => typeof item}
        ListHeaderComponent={
          <Column padded gap="medium">
            <DraftNotice draft={draft} />
            <TextField
              multiline
              maxLength={longestOpening}
              label={t('clients.remind.openingLabel')}
              value={opening}
              onChange={(typed) => draft.update({ opening: typed })}
            />
            {reached.length > 0 && (
              <SwitchField
                label={t('messages.asAlert')}
                value={isAlert}
                onChange={(chosen) => draft.update({ isAlert: chosen })}
              />
            )}
            {unreached.length > 0 && (
              <Notice
                icon="cellphone-off"
                text={t('clients.remind.notReached', { count: unreached.length })}
              />
            )}
          </Column>
        }
        ListEmptyComponent={<EmptyState icon="check-all" title={t('clients.remind.caughtUp')} />}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <ListHeading title={item} />
          ) : (
            <ReminderRow
              reminder={item}
              isChosen={!skippedIds.includes(item.farmId)}
              onToggle={() => draft.update({ skippedIds: toggled(skippedIds, item.farmId) })}
              onEdit={() => setEditedId(item.farmId)}
              onShare={() => attempt(() => shareSheet.shareText(textOf(item, opening)))}
            />
          )
        }
      />
      {edited && (
        <ReminderSheet
          reminder={edited}
          onChange={(body) => draft.update({ edits: { ...edits, [edited.farmId]: body } })}
          onClose={() => setEditedId(null)}
        />
      )}
    </Screen>
  );
}
