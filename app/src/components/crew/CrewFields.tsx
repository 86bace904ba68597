import { blankMachine, machineShape } from '@notebook/domain/farms/machine';
import { blankPerson, personShape } from '@notebook/domain/farms/person';
import type { ReactNode } from 'react';

import { useUser } from '../../api/signedIn';
import { useLocalData } from '../../database/localData';
import { readArchivedIds, readMachines, readPeople } from '../../database/queries/farms';
import { saveRow } from '../../database/saveRow';
import { useFarmQuery } from '../../database/useLiveQuery';
import { SheetForm } from '../../forms/SheetForm';
import type { BoundField } from '../../forms/values';
import { useWords } from '../../i18n/useWords';
import { NumberField } from '../../ui/fields/NumberField';
import { SwitchField } from '../../ui/fields/SwitchField';
import { CodeField, TextField } from '../../ui/fields/TextField';
import { ListedField } from './ListedField';

type Props = BoundField<string | null> & { farmId: string; label?: string; hint?: string };

export function PersonField({ farmId, label, ...field }: Props): ReactNode {
  const { t } = useWords();
  const local = useLocalData();
  const user = useUser();
  const people = useFarmQuery(readPeople, farmId);
  const archivedIds = useFarmQuery(readArchivedIds, farmId, 'people');
  // A farm's first applicator is, as a rule, the farmer.
  const isFarmer = people.length === 0 && user.role === 'farmer';
  const initial = { ...blankPerson, name: isFarmer ? user.displayName : '' };

  return (
    <ListedField
      {...field}
      label={label ?? t('terms.applicator')}
      rows={people}
      archivedIds={archivedIds}
      addLabel={t('crew.addPerson')}
    >
      {(onAdded) => (
        <SheetForm
          initial={initial}
          shape={personShape}
          onValid={(body) => onAdded(saveRow(local, 'people', { farmId, body }))}
        >
          {(form) => (
            <>
              <TextField
                label={t('crew.personName')}
                autoCapitalize="words"
                {...form.field('name')}
              />
              <CodeField
                label={t('common.ropoNumber')}
                hint={t('crew.laterHint')}
                {...form.field('ropoNumber')}
              />
            </>
          )}
        </SheetForm>
      )}
    </ListedField>
  );
}

export function MachineField({ farmId, label, ...field }: Props): ReactNode {
  const { t } = useWords();
  const local = useLocalData();
  const machines = useFarmQuery(readMachines, farmId);
  const archivedIds = useFarmQuery(readArchivedIds, farmId, 'machines');

  return (
    <ListedField
      {...field}
      label={label ?? t('terms.machine')}
      rows={machines}
      archivedIds={archivedIds}
      addLabel={t('crew.addMachine')}
    >
      {(onAdded) => (
        <SheetForm
          initial={blankMachine}
          shape={machineShape}
          onValid={(body) => onAdded(saveRow(local, 'machines', { farmId, body }))}
        >
          {(form) => (
            <>
              <TextField
                label={t('crew.machineName')}
                placeholder={t('crew.machineExample')}
                {...form.field('name')}
              />
              <NumberField
                label={t('crew.tankCapacity')}
                unit="l"
                hint={t('crew.tankHint')}
                {...form.field('tankCapacityL')}
              />
              <SwitchField label={t('crew.handHeld')} {...form.field('handHeld')} />
            </>
          )}
        </SheetForm>
      )}
    </ListedField>
  );
}
