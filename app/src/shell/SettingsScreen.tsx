import type { ReactNode } from 'react';

import { DeletedFarms } from '../features/access/DeletedFarms';
import { InviteSettings } from '../features/access/InviteSettings';
import { CatalogueSettings } from '../features/catalogue/CatalogueSettings';
import { AlertSettings } from '../features/messages/AlertSettings';
import { AccountSettings } from '../features/settings/AccountSettings';
import { PersonalSettings } from '../features/settings/PersonalSettings';
import { SyncSettings } from '../features/sync/SyncSettings';
import { TeamSettings } from '../features/teams/TeamSettings';
import { useWords } from '../i18n/useWords';
import { Screen } from '../ui/Screen';

export function SettingsScreen(): ReactNode {
  const { t } = useWords();
  return (
    <Screen title={t('account.settings')}>
      <PersonalSettings />
      <TeamSettings />
      <SyncSettings />
      <CatalogueSettings />
      <AlertSettings />
      <InviteSettings />
      <DeletedFarms />
      <AccountSettings />
    </Screen>
  );
}
