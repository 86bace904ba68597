import type { Machine } from '@notebook/domain/farms/machine';
import type { ReactNode } from 'react';

import { readMachines, readPeople } from '../../database/queries/farms';
import { useFarmQuery } from '../../database/useLiveQuery';
import { useWords, type Words } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

export function CrewScreen({ route, navigation: { navigate } }: ScreenPropsOf<'Crew'>): ReactNode {
  const { farmId } = route.params;
  const words = useWords();
  const { t } = words;
  const people = useFarmQuery(readPeople, farmId);
  const machines = useFarmQuery(readMachines, farmId);

  return (
    <Screen title={t('crew.title')}>
      <Section title={t('crew.people')}>
        {people.length === 0 && <Text tone="neutral">{t('crew.noPeople')}</Text>}
        <RowGroup>
          {people.map((person) => (
            <Row
              key={person.id}
              icon="account"
              title={person.name}
              subtitle={person.ropoNumber && `ROPO ${person.ropoNumber}`}
              onPress={() => navigate('PersonForm', { farmId, personId: person.id })}
            />
          ))}
        </RowGroup>
        <Button
          icon="plus"
          label={t('crew.addPerson')}
          onPress={() => navigate('PersonForm', { farmId })}
        />
      </Section>
      <Section title={t('crew.machines')}>
        {machines.length === 0 && <Text tone="neutral">{t('crew.noMachines')}</Text>}
        <RowGroup>
          {machines.map((machine) => (
            <Row
              key={machine.id}
              icon="tractor-variant"
              title={machine.name}
              subtitle={describeMachine(machine, words)}
              onPress={() => navigate('MachineForm', { farmId, machineId: machine.id })}
            />
          ))}
        </RowGroup>
        <Button
          icon="plus"
          label={t('crew.addMachine')}
          onPress={() => navigate('MachineForm', { farmId })}
        />
      </Section>
    </Screen>
  );
}

function describeMachine(
  { tankCapacityL, register, registerNumber }: Machine,
  { t, format }: Words,
): string {
  const tank = tankCapacityL && format.exact(tankCapacityL, 'l');
  const number = registerNumber && `${t(`crew.registers.${register}`)} ${registerNumber}`;
  return [tank, number].filter(Boolean).join(' · ');
}
