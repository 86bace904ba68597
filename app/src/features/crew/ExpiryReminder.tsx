import type { Expiry } from '@notebook/domain/checks/expiries';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { useRenewal } from '../../components/crew/useRenewal';
import { useMembers } from '../../components/farms/useMembers';
import { readFarmExpiries } from '../../database/queries/expiries';
import { useFarmQuery } from '../../database/useLiveQuery';
import { titleOfExpiries } from '../../describe/describeExpiry';
import { useErrorLog } from '../../errors/useErrorLog';
import { waitingForRoom } from '../../errors/waitingForRoom';
import { useWords } from '../../i18n/useWords';
import { useServices } from '../../services/services';
import { useToday } from '../../services/useToday';
import { IconButton } from '../../ui/Button';
import { Reminder } from '../../ui/Reminder';

/** One line for the owner. What they put away comes back once, when it has run out. */
export function ExpiryReminder({ farmId }: { farmId: string }): ReactNode {
  const words = useWords();
  const { navigate } = useNavigation();
  const preferences = waitingForRoom(useServices().preferences, useErrorLog());
  const renew = useRenewal();
  const { may } = useMembers(farmId);
  const all = useFarmQuery(readFarmExpiries, farmId, useToday());
  const storageKey = `expiries-seen-${farmId}`;
  const [seen, setSeen] = useState(() => preferences.getItem(storageKey) ?? '');
  const due = all.filter((expiry) => !seen.split(' ').includes(keyOf(expiry)));
  const [first] = due;
  if (first === undefined || !may('invite')) return null;

  function putAway(): void {
    const keys = all.map(keyOf).join(' ');
    preferences.setItem(storageKey, keys);
    setSeen(keys);
  }

  return (
    <Reminder
      tone={first.isPast ? 'error' : 'warning'}
      icon="calendar-alert"
      title={titleOfExpiries(due, words)}
      detail={due.map(({ name }) => name).join(', ')}
      end={<IconButton icon="close" label={words.t('clients.putAway')} onPress={putAway} />}
      onPress={() => (due.length === 1 ? renew(first) : navigate('Crew', { farmId }))}
    />
  );
}

function keyOf({ rowId, lastDay, isPast }: Expiry): string {
  return [rowId, lastDay, isPast].join('/');
}
