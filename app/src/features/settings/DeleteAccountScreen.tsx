import { doneShape } from '@notebook/domain/api/account';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { useAccountStore } from '../../api/account';
import { forgetSignIn } from '../../api/credentials';
import { useApi, useUser } from '../../api/signedIn';
import { useEraseNotebook } from '../../components/account/useEraseNotebook';
import { FailureNotice } from '../../components/FailureNotice';
import { useErrorLog } from '../../errors/useErrorLog';
import { useWords } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import { useServices } from '../../services/services';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/fields/TextField';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';

export function DeleteAccountScreen({ navigation }: ScreenPropsOf<'DeleteAccount'>): ReactNode {
  const { t } = useWords();
  const { tokenStore } = useServices();
  const eraseNotebook = useEraseNotebook();
  const { id, email } = useUser();
  const account = useAccountStore();
  const api = useApi();
  const errorLog = useErrorLog();
  const [typed, setTyped] = useState('');

  const deletion = useMutation({
    async mutationFn() {
      await api.json({ method: 'DELETE', path: '/me' }, doneShape);
      errorLog.erase();
      await forgetSignIn({ account, tokenStore });
      errorLog.writeOrWait('erasing', `erase ${id}`, eraseNotebook);
    },
  });

  return (
    <Screen
      title={t('account.delete')}
      footer={
        <Button
          kind="main"
          danger
          label={t('account.deleteMine')}
          disabled={typed.trim().toLowerCase() !== email}
          busy={deletion.isPending}
          onPress={deletion.mutate}
        />
      }
    >
      <FailureNotice error={deletion.error} />
      <Text>{t('account.deleteOwnFarms')}</Text>
      <Text>{t('account.deleteOthersFarms')}</Text>
      <Notice
        tone="warning"
        text={t('account.deleteDuty')}
        actions={[
          { label: t('account.exportFirst'), onPress: () => navigation.navigate('ExportMany') },
        ]}
      />
      <TextField
        label={t('account.typeAddress')}
        hint={email}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
        value={typed}
        onChange={setTyped}
      />
    </Screen>
  );
}
