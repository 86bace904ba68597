import type { ReactNode } from 'react';

import { ProfileFields, useProfileForm } from '../../components/account/ProfileFields';
import { useSignOut } from '../../components/account/useSignOut';
import { useWords } from '../../i18n/useWords';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { SignInPage } from './SignInPage';

/** First use: the name that records will carry, and the role. */
export function WelcomeScreen(): ReactNode {
  const { t } = useWords();
  const form = useProfileForm();
  const signOut = useSignOut();

  return (
    <SignInPage main={{ label: t('account.start'), busy: form.isSending, onPress: form.submit }}>
      <Text kind="headline" role="heading">
        {t('account.welcome')}
      </Text>
      <ProfileFields form={form} />
      <Button kind="plain" label={t('account.otherAddress')} onPress={signOut} />
    </SignInPage>
  );
}
