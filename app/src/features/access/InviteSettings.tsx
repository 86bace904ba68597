import { inviteListShape } from '@notebook/domain/api/invites';
import type { Farm } from '@notebook/domain/farms/farm';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useApi, useUser } from '../../api/signedIn';
import { readOwnFarms } from '../../database/queries/members';
import { useLiveQuery } from '../../database/useLiveQuery';
import { useWords } from '../../i18n/useWords';
import { RowGroup } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';

const mostFarmsListed = 10;

/** The code of each farm that the user owns. Of a great many farms, only those that have one. */
export function InviteSettings(): ReactNode {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const api = useApi();
  const owned = useLiveQuery(readOwnFarms, useUser().id);
  const { data } = useQuery({
    queryKey: ['invites'],
    queryFn: () => api.json({ method: 'GET', path: '/invites' }, inviteListShape),
    subscribed: useIsFocused(),
  });

  const codeOf = (farm: Farm) =>
    data?.invites.find(({ farmId, kind }) => farmId === farm.id && kind === 'advisor')?.code;
  const listed = owned.length > mostFarmsListed ? owned.filter(codeOf) : owned;
  if (listed.length === 0) return null;

  return (
    <Section title={t('access.inviteCodes')}>
      <RowGroup>
        {listed.map((farm) => (
          <Row
            key={farm.id}
            title={farm.name}
            subtitle={codeOf(farm) ?? t('access.getCode')}
            onPress={() => navigate('Access', { farmId: farm.id })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
