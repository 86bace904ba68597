import { invitePreviewShape, looksLikeCode } from '@notebook/domain/api/invites';
import { nameShape } from '@notebook/domain/values/text';
import { type } from 'arktype';
import { type ReactNode, useState } from 'react';

import { useApi, useUser } from '../../api/signedIn';
import { useShortForm } from '../../forms/useShortForm';
import { useWords } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import { Button } from '../../ui/Button';
import { CodeField } from '../../ui/fields/TextField';
import { Screen } from '../../ui/Screen';
import { describeRefusal } from './describeRefusal';
import { InviteOffer, type Offer } from './InviteOffer';

const formShape = type({ code: nameShape.to('string <= 60').narrow(looksLikeCode) });

export function LinkFarmScreen({ navigation }: ScreenPropsOf<'LinkFarm'>): ReactNode {
  const words = useWords();
  const { t } = words;
  const api = useApi();
  const isAdvisor = useUser().role === 'advisor';
  const [offer, setOffer] = useState<Offer | null>(null);

  const form = useShortForm({
    initial: { code: '' },
    shape: formShape,
    async send(body) {
      const call = { method: 'POST', path: '/invites/preview', body } as const;
      setOffer({ ...(await api.json(call, invitePreviewShape)), ...body });
    },
  });
  if (offer !== null) return <InviteOffer offer={offer} />;

  const field = form.field('code');
  const refusal = form.failure ? describeRefusal(form.failure, words) : undefined;

  return (
    <Screen
      title={t('access.linkTitle')}
      footer={
        <Button kind="main" label={t('common.next')} busy={form.isSending} onPress={form.submit} />
      }
    >
      <CodeField
        autoFocus
        label={t('access.code')}
        hint={t('access.linkHint')}
        placeholder="ABCD-EFGH-JKMN"
        onSubmitEditing={form.submit}
        {...field}
        error={field.error ? t('access.refusals.mistyped') : refusal}
      />
      {isAdvisor && (
        <Button
          kind="plain"
          label={t('access.noCode')}
          onPress={() => navigation.replace('FarmForm', {})}
        />
      )}
    </Screen>
  );
}
