import {
  blankMachine,
  keepingFirstTank,
  type MachineBody,
  machineRegisters,
  machineShape,
} from '@notebook/domain/farms/machine';
import { slipsInMachine } from '@notebook/domain/slips/slipsInMachine';
import type { Day } from '@notebook/domain/values/day';
import { bodyOf } from '@notebook/domain/values/saved';
import type { ReactNode } from 'react';

import { PapersField } from '../../components/papers/PapersField';
import { useLocalData } from '../../database/localData';
import { readArchivedIds } from '../../database/queries/farms';
import { noPhotoEdits, type PhotoEdits } from '../../database/queries/photos';
import { attachPaper } from '../../database/savePaper';
import { saveRow } from '../../database/saveRow';
import { useFarmQuery, useRow } from '../../database/useLiveQuery';
import { FormScreen } from '../../forms/FormScreen';
import { type Form, useForm } from '../../forms/useForm';
import { useSlips } from '../../forms/useSlips';
import type { BoundField, ValuesOf } from '../../forms/values';
import { useWords } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import { useToday } from '../../services/useToday';
import { IconButton } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { ChoiceField } from '../../ui/fields/ChoiceField';
import { DayField } from '../../ui/fields/DayField';
import { NumberField } from '../../ui/fields/NumberField';
import { optionsOf, toggled } from '../../ui/fields/options';
import { SwitchField } from '../../ui/fields/SwitchField';
import { CodeField, TextField } from '../../ui/fields/TextField';
import { WantedMark } from '../../ui/fields/WantedMark';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { DeleteUncitedButton } from './DeleteUncitedButton';

type Values = ValuesOf<MachineBody> & { paper: PhotoEdits };

export function MachineFormScreen({ route }: ScreenPropsOf<'MachineForm'>): ReactNode {
  const { farmId, machineId } = route.params;
  const { t } = useWords();
  const local = useLocalData();
  const today = useToday();
  const confirmSlips = useSlips();
  const machine = useRow('machines', machineId);
  const isArchived = useFarmQuery(readArchivedIds, farmId, 'machines').some(
    (id) => id === machineId,
  );

  const form: Form<Values> = useForm<Values, MachineBody>({
    title: machine ? t('terms.machine') : t('crew.addMachine'),
    farmId,
    subject: { table: 'machines', id: machineId },
    initial: { ...(machine ? bodyOf(machine) : blankMachine), paper: noPhotoEdits },
    shape: ({ paper, ...body }) => machineShape(body),
    ask: async (body) => ((await confirmSlips(slipsInMachine(body, machine, today))) ? body : null),
    save(body, baseRevision) {
      const id = saveRow(local, 'machines', {
        farmId,
        id: machineId,
        baseRevision,
        body: machine ? keepingFirstTank(body, machine) : body,
      });
      attachPaper(local, farmId, { table: 'machines', id }, form.values.paper);
    },
  });

  return (
    <FormScreen form={form} saveLabel={isArchived ? t('crew.saveAndUse') : undefined}>
      {isArchived && <Notice icon="archive-outline" text={t('crew.archivedText')} />}
      <TextField
        label={t('crew.machineName')}
        placeholder={t('crew.machineExample')}
        autoFocus={!machine}
        {...form.field('name')}
      />
      <NumberField
        label={t('crew.tankCapacity')}
        unit="l"
        hint={t('crew.tankHint')}
        {...form.field('tankCapacityL')}
      />
      <SwitchField label={t('crew.handHeld')} {...form.field('handHeld')} />
      <ChoiceField
        label={t('crew.register')}
        options={optionsOf(machineRegisters, (register) => t(`crew.registers.${register}`))}
        {...form.field('register')}
      />
      <CodeField label={t('crew.registerNumber')} {...form.field('registerNumber')} />
      <WantedMark fieldName="dates">
        <DayField label={t('crew.boughtOn')} {...form.optional('boughtOn')} />
        <InspectionsField {...form.field('inspections')} />
      </WantedMark>
      <PapersField farmId={farmId} table="machines" rowId={machineId} {...form.field('paper')} />
      {machine && !isArchived && (
        <DeleteUncitedButton table="machines" row={machine} finish={form.finish} />
      )}
    </FormScreen>
  );
}

function InspectionsField({ value: days, onChange, error }: BoundField<Day[]>): ReactNode {
  const { t, format } = useWords();
  return (
    <Section title={t('crew.inspections')}>
      <RowGroup>
        {days.map((day) => (
          <Row
            key={day}
            title={format.day(day)}
            end={
              <IconButton
                icon="close"
                label={t('common.remove', { label: format.day(day) })}
                onPress={() => onChange(toggled(days, day))}
              />
            }
          />
        ))}
      </RowGroup>
      <DayField
        label={t('crew.addInspection')}
        error={error}
        value={null}
        onChange={(day) => onChange([...new Set([...days, day])].sort())}
      />
    </Section>
  );
}
