import { mostColleagues, newTeamShape, teamPreviewShape } from '@notebook/domain/api/teams';
import { nameShape } from '@notebook/domain/values/text';
import { type } from 'arktype';
import type { ReactNode } from 'react';

import { ApiError } from '../../api/client';
import { useApi } from '../../api/signedIn';
import { failureText } from '../../errors/failureText';
import { useShortForm } from '../../forms/useShortForm';
import { useWords, type Words } from '../../i18n/useWords';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { CodeField, TextField } from '../../ui/fields/TextField';
import { useOverlays } from '../../ui/Overlays';
import { Text } from '../../ui/Text';
import { useSendToTeam } from './useTeam';

const codeFormShape = type({ code: nameShape.to('string <= 60') });
const refusals = ['wrong-code', 'team-full', 'in-a-team', 'advisors-only'] as const;

export function StartTeam(): ReactNode {
  const { t } = useWords();
  return (
    <>
      <Text>{t('teams.intro')}</Text>
      <JoinTeam />
      <CreateTeam />
    </>
  );
}

function JoinTeam(): ReactNode {
  const words = useWords();
  const { t } = words;
  const api = useApi();
  const send = useSendToTeam();
  const { confirm } = useOverlays();

  const form = useShortForm({
    initial: { code: '' },
    shape: codeFormShape,
    async send(body) {
      const team = await api.json(
        { method: 'POST', path: '/team/preview', body },
        teamPreviewShape,
      );
      const people = team.people.map(({ displayName }) => displayName).join(', ');
      const question = { title: t('teams.joinTitle', team), text: t('teams.joinText', { people }) };
      if (await confirm({ ...question, agreeLabel: t('teams.joinNow') })) {
        await send({ method: 'POST', path: '/team/join', body });
      }
    },
  });
  const field = form.field('code');

  return (
    <Card>
      <CodeField
        label={t('teams.code')}
        placeholder="ABCD-EFGH-JKMN"
        onSubmitEditing={form.submit}
        {...field}
        error={form.failure ? describeRefusal(form.failure, words) : field.error}
      />
      <Button label={t('teams.join')} busy={form.isSending} onPress={form.submit} />
    </Card>
  );
}

function CreateTeam(): ReactNode {
  const words = useWords();
  const { t } = words;
  const send = useSendToTeam();
  const form = useShortForm({
    initial: { name: '' },
    shape: newTeamShape,
    send: (body) => send({ method: 'POST', path: '/team', body }),
  });
  const field = form.field('name');

  return (
    <Card>
      <TextField
        label={t('teams.name')}
        onSubmitEditing={form.submit}
        {...field}
        error={form.failure ? describeRefusal(form.failure, words) : field.error}
      />
      <Button label={t('teams.create')} busy={form.isSending} onPress={form.submit} />
    </Card>
  );
}

function describeRefusal(error: Error, words: Words): string {
  const refusal = refusals.find((code) => error instanceof ApiError && error.code === code);
  return refusal
    ? words.t(`teams.refusals.${refusal}`, { most: mostColleagues })
    : failureText(error, words);
}
