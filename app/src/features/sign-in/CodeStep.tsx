import {
  signInCodeLength,
  type VerifyReply,
  verifyReplyShape,
  verifyRequestShape,
} from '@notebook/domain/api/account';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import isEqual from 'fast-deep-equal';
import { type ReactNode, useState } from 'react';

import { homeOf, useAccountStore } from '../../api/account';
import { createApi } from '../../api/client';
import { keepSignIn } from '../../api/credentials';
import { useServerUrl } from '../../api/signedIn';
import { openLocalData } from '../../database/localData';
import { isNotebookEmpty } from '../../database/queries/isNotebookEmpty';
import { useShortForm } from '../../forms/useShortForm';
import { useWords } from '../../i18n/useWords';
import { useServices } from '../../services/services';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/fields/TextField';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { MoveStep } from './MoveStep';
import { SignInFailure } from './SignInFailure';
import { SignInPage } from './SignInPage';
import { useRequestCode } from './useRequestCode';

type Props = { email: string; onOtherAddress(): void };

export function CodeStep({ email, onOtherAddress }: Props): ReactNode {
  const { t } = useWords();
  const services = useServices();
  const { network, tokenStore } = services;
  const navigation = useNavigation();
  const account = useAccountStore();
  const serverUrl = useServerUrl();
  const requestCode = useRequestCode();
  const resend = useMutation({ mutationFn: () => requestCode(serverUrl, email) });
  const [awaitingMove, setAwaitingMove] = useState<VerifyReply | null>(null);

  function wouldMoveNotebook({ user, serverId }: VerifyReply): boolean {
    if (isEqual(homeOf(account.getState(), user.id), { serverUrl, serverId })) return false;
    return !isNotebookEmpty(openLocalData(services, user.id).db);
  }

  async function enter(reply: VerifyReply): Promise<void> {
    const isSameAccount = account.getState().user?.id === reply.user.id;
    await keepSignIn({ account, tokenStore }, reply, serverUrl);
    // Any other account gets a navigator of its own.
    if (isSameAccount) navigation.goBack();
  }

  const form = useShortForm({
    initial: { email, code: '' },
    shape: verifyRequestShape,
    async send(body) {
      const reply = await createApi(network, serverUrl).json(
        { method: 'POST', path: '/auth/verify', body },
        verifyReplyShape,
      );
      if (wouldMoveNotebook(reply)) setAwaitingMove(reply);
      else await enter(reply);
    },
  });

  if (awaitingMove)
    return <MoveStep userId={awaitingMove.user.id} onMove={() => enter(awaitingMove)} />;

  return (
    <SignInPage main={{ label: t('common.continue'), busy: form.isSending, onPress: form.submit }}>
      <Column gap="small">
        <Text kind="headline" role="heading">
          {t('account.checkMail')}
        </Text>
        <Text tone="neutral">{t('account.codeSent', { email, digits: signInCodeLength })}</Text>
      </Column>
      <TextField
        label={t('account.code')}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={form.submit}
        {...form.field('code')}
      />
      <SignInFailure failure={form.failure ?? resend.error} />
      {resend.isSuccess && <Notice tone="good" text={t('account.resent')} />}
      <Column gap="tiny">
        <Button
          kind="plain"
          label={t('account.resend')}
          busy={resend.isPending}
          onPress={resend.mutate}
        />
        <Button kind="plain" label={t('account.otherAddress')} onPress={onOtherAddress} />
      </Column>
    </SignInPage>
  );
}
