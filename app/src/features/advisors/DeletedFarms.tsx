import { deletedFarmListShape } from '@notebook/domain/api/deletedFarms';
import { dayOf } from '@notebook/domain/values/day';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useApi } from '../../api/signedIn';
import { FailureNotice } from '../../components/FailureNotice';
import { useWords } from '../../i18n/useWords';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { useFarmCall } from './useFarmCall';

/** The farms that the user deleted and can still bring back. */
export function DeletedFarms(): ReactNode {
  const { t, format } = useWords();
  const api = useApi();
  const { data, refetch } = useQuery({
    queryKey: ['deleted-farms'],
    queryFn: () => api.json({ method: 'GET', path: '/deleted-farms' }, deletedFarmListShape),
  });
  const undoing = useFarmCall(refetch);
  if (!data?.farms.length) return null;

  return (
    <Section title={t('advisors.deletedFarms')}>
      <FailureNotice error={undoing.error} />
      <RowGroup>
        {data.farms.map(({ id, name, undoUntil }) => (
          <Row
            key={id}
            title={name}
            subtitle={t('advisors.undoUntil', { day: format.day(dayOf(new Date(undoUntil))) })}
            end={
              <Button
                kind="plain"
                label={t('advisors.undo')}
                busy={undoing.isPending}
                onPress={() => undoing.mutate({ method: 'POST', path: `/farms/${id}/undelete` })}
              />
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
