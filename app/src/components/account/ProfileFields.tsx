import { accountTypes } from '@notebook/domain/access/accountType';
import { profileShape, type User } from '@notebook/domain/api/account';
import type { ReactNode } from 'react';

import { useUpdateProfile, useUser } from '../../api/signedIn';
import { type ShortForm, useShortForm } from '../../forms/useShortForm';
import { useWords } from '../../i18n/useWords';
import { ChoiceField } from '../../ui/fields/ChoiceField';
import { optionsOf } from '../../ui/fields/options';
import { CodeField, TextField } from '../../ui/fields/TextField';
import { FailureNotice } from '../FailureNotice';

type ProfileValues = Pick<User, 'displayName' | 'role' | 'taxId' | 'ropoNumber'>;
type ProfileForm = ShortForm<ProfileValues>;

const formShape = profileShape.omit('language');

/** It sends only what was changed, since another phone may have changed the rest. */
export function useProfileForm(onSaved?: () => void): ProfileForm {
  const { displayName, role, taxId, ropoNumber } = useUser();
  const updateProfile = useUpdateProfile();
  const initial = { displayName, role, taxId, ropoNumber };

  return useShortForm({
    initial,
    // A farmer's form hides the two numbers, so it leaves them as they were.
    shape: (values) =>
      formShape(values.role === 'advisor' ? values : { ...values, taxId, ropoNumber }),
    send(profile: typeof formShape.infer) {
      const changed = Object.entries(profile).filter(
        ([field, value]) => value !== initial[field as keyof ProfileValues],
      );
      return updateProfile(Object.fromEntries(changed)).then(onSaved);
    },
  });
}

export function ProfileFields({ form }: { form: ProfileForm }): ReactNode {
  const { t } = useWords();
  const { role } = form.values;

  return (
    <>
      <FailureNotice error={form.failure} />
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
