import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { homeOf, useAccount, useAccountStore } from '../../api/account';
import { useServerUrl } from '../../api/signedIn';
import { fact } from '../../describe/recordWords';
import { useWords } from '../../i18n/useWords';
import { useServices } from '../../services/services';
import { Button } from '../../ui/Button';
import { Facts } from '../../ui/Facts';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { SignInFailure } from './SignInFailure';
import { SignInPage } from './SignInPage';

type Props = { userId: string; onMove(): Promise<void> };

/** Asks before a notebook goes to another server. Until a yes, the new token is not even stored. */
export function MoveStep({ userId, onMove }: Props): ReactNode {
  const { t } = useWords();
  const { defaultServerUrl } = useServices();
  const account = useAccountStore();
  const serverUrl = useServerUrl();
  const homeUrl = homeOf(useAccount(), userId)?.serverUrl ?? serverUrl;
  const move = useMutation({ mutationFn: onMove });
  const isSameAddress = homeUrl === serverUrl;
  const addresses = isSameAddress
    ? [fact(t('account.server'), serverUrl)]
    : [fact(t('account.move.from'), homeUrl), fact(t('account.move.to'), serverUrl)];

  function decline(): void {
    account.setState({ awaitedCode: null });
    // The address of an open notebook never changes.
    if (account.getState().user === null)
      account.setState({ chosenServerUrl: homeUrl === defaultServerUrl ? null : homeUrl });
  }

  return (
    <SignInPage
      main={{ label: t('account.move.agree'), busy: move.isPending, onPress: move.mutate }}
    >
      <Text kind="headline" role="heading">
        {t('account.move.question')}
      </Text>
      <Notice tone="warning" text={t('account.move.whatGoes')} />
      <Text>{t(isSameAddress ? 'account.move.newServer' : 'account.move.newAddress')}</Text>
      <Facts facts={addresses} />
      <SignInFailure failure={move.error} />
      <Button label={t('account.move.decline')} onPress={decline} />
    </SignInPage>
  );
}
