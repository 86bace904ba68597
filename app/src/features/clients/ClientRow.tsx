import type { ReactNode } from 'react';

import { ExpiryTag } from '../../components/crew/ExpiryTag';
import { joinParts } from '../../describe/recordWords';
import { useWords } from '../../i18n/useWords';
import { Wrap } from '../../ui/layout';
import { Row } from '../../ui/Row';
import { Tag } from '../../ui/Tag';
import { describeActivity } from './lacks';
import { type Client, countIncompleteRows, totalOf } from './readClients';

export function ClientRow({ client, onPress }: { client: Client; onPress(): void }): ReactNode {
  const words = useWords();
  const { t } = words;
  const { farm, silence, breaches, expiries } = client;
  const incompleteCount = countIncompleteRows(client);
  const holder = farm.holderName === farm.name ? '' : farm.holderName;

  return (
    <Row title={farm.name} subtitle={joinParts(holder, farm.town)} onPress={onPress}>
      <Wrap gap="tiny">
        <Tag
          tone={silence ? 'warning' : 'neutral'}
          icon={silence ? 'sleep' : 'pencil-outline'}
          label={describeActivity(client, words)}
        />
        <ExpiryTag expiries={expiries} />
        {breaches.length > 0 && (
          <Tag
            tone="error"
            icon="alert-octagon-outline"
            label={t('checks.breachCount', { count: totalOf(breaches) })}
          />
        )}
        {incompleteCount > 0 && (
          <Tag icon="form-textbox" label={t('clients.toComplete', { count: incompleteCount })} />
        )}
      </Wrap>
    </Row>
  );
}
