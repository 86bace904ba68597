import { type AccountType, accountTypes } from '@notebook/domain/access/accountType';
import { type Profile, profileShape } from '@notebook/domain/api/account';
import type { ReactNode } from 'react';

import { useUpdateProfile, useUser } from '../../api/signedIn';
import { failureText } from '../../errors/failureText';
import { type ShortForm, useShortForm } from '../../forms/useShortForm';
import { useWords } from '../../i18n/useWords';
import { ChoiceField } from '../../ui/fields/ChoiceField';
import { optionsOf } from '../../ui/fields/options';
import { CodeField, TextField } from '../../ui/fields/TextField';
import { Notice } from '../../ui/Notice';

type ProfileForm = ShortForm<Omit<Profile, 'role'> & { role: AccountType | null }>;

export function useProfileForm(onSaved?: () => void): ProfileForm {
  const { language } = useWords();
  const { displayName, role, taxId, ropoNumber } = useUser();
  const updateProfile = useUpdateProfile();

  return useShortForm({
    initial: { displayName, role, taxId, ropoNumber, language },
    shape: profileShape,
    send: (profile) => updateProfile(profile).then(onSaved),
  });
}

export function ProfileFields({ form }: { form: ProfileForm }): ReactNode {
  const words = useWords();
  const { t } = words;
  const { role } = form.values;

  return (
    <>
      {form.failure && <Notice tone="error" text={failureText(form.failure, words)} />}
      <TextField
        label={t('account.yourName')}
        autoCapitalize="words"
        autoComplete="name"
        {...form.field('displayName')}
      />
      <ChoiceField
        label={t('account.role')}
        hint={t(`account.roleHints.${role ?? 'none'}`)}
        options={optionsOf(accountTypes, (value) => t(`terms.roles.${value}`))}
        {...form.field('role')}
      />
      {role === 'advisor' && (
        <>
          <CodeField label={t('common.taxId')} {...form.field('taxId')} />
          <CodeField
            label={t('common.ropoNumber')}
            hint={t('account.signingHint')}
            {...form.field('ropoNumber')}
          />
        </>
      )}
    </>
  );
}
