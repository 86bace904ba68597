import { dayOf } from '@notebook/domain/values/day';
import type { ReactNode } from 'react';

import { FailureNotice } from '../../components/FailureNotice';
import { useWords } from '../../i18n/useWords';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { useDeletedFarms } from './useDeletedFarms';
import { useFarmCall } from './useFarmCall';

/** The farms that the user deleted and can still bring back. */
export function DeletedFarms(): ReactNode {
  const { t, format } = useWords();
  const { data, refetch } = useDeletedFarms();
  const undoing = useFarmCall();
  if (!data?.farms.length) return null;

  return (
    <Section title={t('access.deletedFarms')}>
      <FailureNotice error={undoing.error} />
      <RowGroup>
        {data.farms.map(({ id, name, undoUntil }) => (
          <Row
            key={id}
            title={name}
            subtitle={t('access.undoUntil', { day: format.day(dayOf(new Date(undoUntil))) })}
            aside={
              <Button
                kind="plain"
                label={t('access.undo')}
                busy={undoing.isPending}
                onPress={() =>
                  undoing.mutate(
                    { method: 'POST', path: `/farms/${id}/undelete` },
                    { onSuccess: () => refetch() },
                  )
                }
              />
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
