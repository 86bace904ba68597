import type { ReactNode } from 'react';

import { ProfileFields, useProfileForm } from '../../components/account/ProfileFields';
import { useWords } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';

export function ProfileScreen({ navigation }: ScreenPropsOf<'Profile'>): ReactNode {
  const { t } = useWords();
  const form = useProfileForm(navigation.goBack);

  return (
    <Screen
      title={t('account.profile')}
      footer={
        <Button kind="main" label={t('common.save')} busy={form.isSending} onPress={form.submit} />
      }
    >
      <ProfileFields form={form} />
    </Screen>
  );
}
