import { provinces } from '@notebook/domain/codes/provinces';
import { blankFarm, farmShape, schemes } from '@notebook/domain/farms/farm';
import { monthNumbers } from '@notebook/domain/values/day';
import { bodyOf } from '@notebook/domain/values/saved';
import type { ReactNode } from 'react';

import { useUser } from '../../api/signedIn';
import { createFarm } from '../../database/createFarm';
import { useLocalData } from '../../database/localData';
import { saveRow } from '../../database/saveRow';
import { useRow } from '../../database/useLiveQuery';
import { FormScreen } from '../../forms/FormScreen';
import { useForm } from '../../forms/useForm';
import { useWords } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import { ManyChoicesField } from '../../ui/fields/ChoiceField';
import { optionsOf } from '../../ui/fields/options';
import { SelectField } from '../../ui/fields/SelectField';
import { CodeField, TextField } from '../../ui/fields/TextField';
import { MoreDetails } from '../../ui/MoreDetails';

const provinceOptions = provinces.map(({ number, name }) => ({ value: number, label: name }));

export function FarmFormScreen({ route }: ScreenPropsOf<'FarmForm'>): ReactNode {
  const { farmId } = route.params;
  const { t, format } = useWords();
  const local = useLocalData();
  const user = useUser();
  const farm = useRow('farms', farmId);
  const holderName = user.role === 'farmer' ? user.displayName : '';

  const form = useForm({
    title: farm ? t('farms.details') : t('farms.new'),
    farmId: farmId ?? null,
    subject: { table: 'farms', id: farmId },
    initial: {
      ...(farm ? bodyOf(farm) : { ...blankFarm(local.clock.now()), holderName }),
      startMonth: 1,
    },
    shape: ({ startMonth, ...body }) => farmShape(body),
    save(body, baseRevision) {
      if (farmId === undefined) createFarm(local, body, form.values.startMonth);
      else saveRow(local, 'farms', { farmId, id: farmId, baseRevision, body });
    },
  });

  return (
    <FormScreen form={form}>
      <TextField
        label={t('farms.name')}
        autoFocus={!farm}
        autoCapitalize="words"
        {...form.field('name')}
      />
      <CodeField
        label={t('farms.holderTaxId')}
        placeholder={t('farms.canWait')}
        {...form.field('holderTaxId')}
      />
      <CodeField
        label={t('farms.registryNo')}
        placeholder={t('common.optional')}
        {...form.field('registryNo')}
      />
      <ManyChoicesField
        label={t('farms.schemes')}
        options={optionsOf(schemes, (scheme) => t(`terms.schemes.${scheme}`))}
        {...form.field('schemes')}
      />
      {!farm && (
        <SelectField
          label={t('campaigns.startMonth')}
          hint={t('campaigns.startMonthHint')}
          options={optionsOf(monthNumbers, format.month)}
          {...form.field('startMonth')}
        />
      )}
      <MoreDetails needed={form.hasErrorOutside('name', 'holderTaxId', 'registryNo')}>
        <TextField
          label={t('farms.holderName')}
          autoCapitalize="words"
          {...form.field('holderName')}
        />

        <TextField
          label={t('farms.address')}
          autoComplete="street-address"
          {...form.field('address')}
        />
        <TextField label={t('farms.town')} autoCapitalize="words" {...form.field('town')} />
        <TextField
          label={t('farms.postalCode')}
          keyboardType="number-pad"
          {...form.field('postalCode')}
        />
        <SelectField
          label={t('farms.province')}
          options={provinceOptions}
          {...form.optional('province')}
        />

        <TextField label={t('farms.phone')} keyboardType="phone-pad" {...form.field('phone')} />
        <TextField
          label={t('farms.email')}
          keyboardType="email-address"
          autoCapitalize="none"
          {...form.field('email')}
        />
        <CodeField
          label={t('farms.reaCode')}
          hint={t('farms.reaHint')}
          {...form.field('reaCode')}
        />
        <CodeField
          label={t('farms.regaCode')}
          hint={t('farms.regaHint')}
          {...form.field('regaCode')}
        />
      </MoreDetails>
    </FormScreen>
  );
}
