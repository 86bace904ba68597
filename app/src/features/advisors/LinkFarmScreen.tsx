import { acceptReplyShape } from '@notebook/domain/api/invites';
import { nameShape } from '@notebook/domain/values/text';
import { type } from 'arktype';
import type { ReactNode } from 'react';

import { ApiError } from '../../api/client';
import { useApi, useUser } from '../../api/signedIn';
import { failureText } from '../../errors/failureText';
import { useShortForm } from '../../forms/useShortForm';
import { useWords, type Words } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import { useSync } from '../../sync/SyncProvider';
import { Button } from '../../ui/Button';
import { CodeField } from '../../ui/fields/TextField';
import { useOverlays } from '../../ui/Overlays';
import { Screen } from '../../ui/Screen';

const formShape = type({ code: nameShape.to('string <= 60') });

export function LinkFarmScreen({ navigation }: ScreenPropsOf<'LinkFarm'>): ReactNode {
  const words = useWords();
  const { t } = words;
  const api = useApi();
  const { syncNow } = useSync();
  const { toast } = useOverlays();
  const isAdvisor = useUser().role === 'advisor';

  const form = useShortForm({
    initial: { code: '' },
    shape: formShape,
    async send(body) {
      const accepted = await api.json(
        { method: 'POST', path: '/invites/accept', body },
        acceptReplyShape,
      );
      void syncNow();
      toast(t('advisors.linked', accepted));
      navigation.goBack();
    },
  });
  const field = form.field('code');

  return (
    <Screen
      title={t('advisors.linkTitle')}
      footer={
        <Button
          kind="main"
          label={t('advisors.link')}
          busy={form.isSending}
          onPress={form.submit}
        />
      }
    >
      <CodeField
        autoFocus
        label={t('advisors.codes.advisor')}
        hint={t('advisors.linkHint')}
        placeholder="ABCD-EFGH-JKMN"
        onSubmitEditing={form.submit}
        {...field}
        error={form.failure ? describeRefusal(form.failure, words) : field.error}
      />
      {isAdvisor && (
        <Button
          kind="plain"
          label={t('advisors.noCode')}
          onPress={() => navigation.replace('FarmForm', {})}
        />
      )}
    </Screen>
  );
}

function describeRefusal(error: Error, words: Words): string {
  const code = error instanceof ApiError ? error.code : null;
  if (code === 'wrong-code') return words.t('advisors.wrongCode');
  return code === 'own-farm' ? words.t('advisors.ownFarm') : failureText(error, words);
}
