import { ownerAmong } from '@notebook/domain/farms/member';
import { shorten } from '@notebook/domain/values/text';
import type { ReactNode } from 'react';

import { useUser } from '../../api/signedIn';
import { useLocalData } from '../../database/localData';
import { readFarmName } from '../../database/queries/farmNames';
import { forgetFormerOwners } from '../../database/queries/farmSyncs';
import type { FarmSync } from '../../database/tables/farmSyncs';
import { useFarmQuery, useLiveQuery } from '../../database/useLiveQuery';
import { joinNames } from '../../describe/recordWords';
import { useAttempt } from '../../forms/useAttempt';
import { useWords } from '../../i18n/useWords';
import type { Database } from '../../services/databases';
import type { Action } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useMembers } from '../farms/useMembers';

const longestNameList = 200;

/** Says that farms changed hands. One notice serves them all, as an advisor may hand over dozens. */
export function HandOverNotice({ farms }: { farms: FarmSync[] }): ReactNode {
  const { t } = useWords();
  const { db } = useLocalData();
  const attempt = useAttempt();
  const farmIds = farms.map(({ farmId }) => farmId);
  const actions = [
    {
      label: t('common.gotIt'),
      onPress: () => attempt(() => forgetFormerOwners(db, farmIds)),
    },
  ];

  const [first] = farms;
  if (first && farms.length === 1) return <OneFarm {...first} actions={actions} />;
  return <ManyFarms farmIds={farmIds} actions={actions} />;
}

function OneFarm({ farmId, formerOwnerId, actions }: FarmSync & { actions: Action[] }): ReactNode {
  const { t } = useWords();
  const user = useUser();
  const farm = useFarmQuery(readFarmName, farmId);
  const { members, nameOf } = useMembers(farmId);
  const ownerId = ownerAmong(members)?.userId ?? '';

  return (
    <Notice
      icon="account-key"
      title={
        ownerId === user.id
          ? t('access.handedOver.yours', { farm })
          : t('access.handedOver.title', { farm, owner: nameOf(ownerId) })
      }
      text={
        formerOwnerId === user.id
          ? t('access.handedOver.toOldOwner')
          : t('access.handedOver.toOthers', { name: nameOf(formerOwnerId ?? '') })
      }
      actions={actions}
    />
  );
}

function ManyFarms({ farmIds, actions }: { farmIds: string[]; actions: Action[] }): ReactNode {
  const { t } = useWords();
  return (
    <Notice
      icon="account-key"
      title={t('access.handedOver.many', { farms: farmIds.length })}
      text={shorten(useLiveQuery(readNameList, farmIds), longestNameList)}
      actions={actions}
    />
  );
}

function readNameList(db: Database, farmIds: string[]): string {
  return joinNames(farmIds.map((farmId) => readFarmName(db, farmId)));
}
