import { doneShape } from '@notebook/domain/api/account';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useApi } from '../../api/signedIn';
import { useSignOut } from '../../components/account/useSignOut';
import { FailureNotice } from '../../components/FailureNotice';
import { useLocalData } from '../../database/localData';
import { countUnsent } from '../../database/queries/outbox';
import { useWords } from '../../i18n/useWords';
import { useServices } from '../../services/services';
import { Button } from '../../ui/Button';
import { Facts } from '../../ui/Facts';
import { Notice } from '../../ui/Notice';
import { useOverlays } from '../../ui/Overlays';
import { Section } from '../../ui/Section';

export function AccountSettings(): ReactNode {
  const { t } = useWords();
  const navigation = useNavigation();
  const { appVersion } = useServices();
  const { db } = useLocalData();
  const { confirm } = useOverlays();
  const api = useApi();
  const signOut = useMutation({ mutationFn: useSignOut() });
  const signOutOthers = useMutation({
    mutationFn: () => api.json({ method: 'POST', path: '/auth/sign-out-others' }, doneShape),
  });

  async function askToSignOut(): Promise<void> {
    const count = countUnsent(db);
    const text = count > 0 ? t('account.signOutUnsent', { count }) : t('account.signOutText');
    if (
      await confirm({ title: t('account.signOutQuestion'), text, agreeLabel: t('account.signOut') })
    )
      signOut.mutate();
  }

  return (
    <Section title={t('account.account')}>
      <Facts
        facts={[
          { label: t('account.server'), value: api.serverUrl },
          { label: t('account.appVersion'), value: appVersion },
        ]}
      />
      <Button
        icon="logout"
        label={t('account.signOut')}
        busy={signOut.isPending}
        onPress={askToSignOut}
      />
      <Button
        label={t('account.signOutOthers')}
        busy={signOutOthers.isPending}
        onPress={signOutOthers.mutate}
      />
      {signOutOthers.isSuccess && <Notice tone="good" text={t('account.othersSignedOut')} />}
      <FailureNotice error={signOutOthers.error} />
      <Button
        kind="plain"
        danger
        label={t('account.delete')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Section>
  );
}
