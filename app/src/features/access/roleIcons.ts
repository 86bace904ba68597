import type { ActiveRole } from '@notebook/domain/farms/member';

import type { IconName } from '../../ui/Icon';

export const roleIcons: Record<ActiveRole, IconName> = {
  owner: 'account-key',
  advisor: 'account-tie',
  worker: 'account-hard-hat',
  guest: 'account-eye',
};
