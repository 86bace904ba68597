import type { Machine } from '@notebook/domain/farms/machine';
import type { ReactNode } from 'react';

import { ExpiryTag } from '../../components/crew/ExpiryTag';
import { useMembers } from '../../components/farms/useMembers';
import { readFarmExpiries } from '../../database/queries/expiries';
import { readArchivedIds, readMachines, readPeople } from '../../database/queries/farms';
import { useFarmQuery } from '../../database/useLiveQuery';
import { joinParts } from '../../describe/recordWords';
import { useWords, type Words } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import { useToday } from '../../services/useToday';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';

export function CrewScreen({ route, navigation: { navigate } }: ScreenPropsOf<'Crew'>): ReactNode {
  const { farmId } = route.params;
  const words = useWords();
  const { t } = words;
  const { may, mayChange } = useMembers(farmId);
  const people = useFarmQuery(readPeople, farmId);
  const machines = useFarmQuery(readMachines, farmId);
  const archivedPeople = useFarmQuery(readArchivedIds, farmId, 'people');
  const archivedMachines = useFarmQuery(readArchivedIds, farmId, 'machines');
  const expiries = useFarmQuery(readFarmExpiries, farmId, useToday());
  const archivedTag = <Tag icon="archive-outline" label={t('crew.archived')} />;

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
              onPress={
                mayChange('people', person)
                  ? () => navigate('PersonForm', { farmId, personId: person.id })
                  : undefined
              }
            >
              {archivedPeople.includes(person.id) && archivedTag}
              <ExpiryTag expiries={expiries.filter(({ rowId }) => rowId === person.id)} />
            </Row>
          ))}
        </RowGroup>
        {may('write:people') && (
          <Button
            icon="plus"
            label={t('crew.addPerson')}
            onPress={() => navigate('PersonForm', { farmId })}
          />
        )}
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
              onPress={
                mayChange('machines', machine)
                  ? () => navigate('MachineForm', { farmId, machineId: machine.id })
                  : undefined
              }
            >
              {archivedMachines.includes(machine.id) && archivedTag}
              <ExpiryTag expiries={expiries.filter(({ rowId }) => rowId === machine.id)} />
            </Row>
          ))}
        </RowGroup>
        {may('write:machines') && (
          <Button
            icon="plus"
            label={t('crew.addMachine')}
            onPress={() => navigate('MachineForm', { farmId })}
          />
        )}
      </Section>
    </Screen>
  );
}

function describeMachine(
  { tankCapacityL, register, registerNumber }: Machine,
  { t, format }: Words,
): string {
  const tank = tankCapacityL ? format.exact(tankCapacityL, 'l') : '';
  const number = registerNumber && `${t(`crew.registers.${register}`)} ${registerNumber}`;
  return joinParts(tank, number);
}
