import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { useUser } from '../api/signedIn';
import { readFarmIdsDenying } from '../database/queries/members';
import { useLiveQuery } from '../database/useLiveQuery';
import { WorkListEntry } from '../features/work-list/WorkListEntry';
import { useWords } from '../i18n/useWords';
import { type Action, Button } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { SideBySide } from '../ui/layout';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { Shortcuts } from '../ui/Shortcuts';

type Tool = Action & { icon: IconName; hint?: string; worksWithNoFarms?: boolean };

/** The jobs that span an advisor's farms: the daily ones in sight, and the rest a tap away. */
export function AdvisorTools({ farmCount }: { farmCount: number }): ReactNode {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const otherIds = useLiveQuery(readFarmIdsDenying, useUser().id, 'recommend');
  const hasClients = farmCount > otherIds.length;

  const exportMany: Tool = {
    icon: 'export-variant',
    label: t('farms.export'),
    onPress: () => navigate('ExportMany'),
  };
  const shortcuts: Tool[] = [
    {
      icon: 'bullhorn-outline',
      label: t('farms.writeToMany'),
      onPress: () => navigate('Broadcast'),
    },
    {
      icon: 'clipboard-edit-outline',
      label: t('farms.recommend'),
      onPress: () => navigate('Recommend', {}),
    },
    exportMany,
  ];
  const importClients = { label: t('clientImport.title'), onPress: () => navigate('ClientImport') };
  const more: Tool[] = [
    {
      icon: 'clipboard-text-multiple-outline',
      label: t('forMany.title'),
      hint: t('forMany.hint'),
      onPress: () => navigate('RecordForMany'),
    },
    { ...importClients, icon: 'file-table-outline', hint: t('clientImport.hint') },
    {
      icon: 'clipboard-check-outline',
      label: t('followUp.title'),
      hint: t('followUp.hint'),
      onPress: () => navigate('MyRecommendations'),
    },
    {
      icon: 'account-group-outline',
      label: t('teams.title'),
      hint: t('teams.hint'),
      worksWithNoFarms: true,
      onPress: () => navigate('Team'),
    },
    {
      icon: 'bell-check-outline',
      label: t('messages.sentAlerts'),
      hint: t('messages.sentAlertsHint'),
      onPress: () => navigate('SentAlerts'),
    },
  ];

  if (!hasClients) {
    // A guest or a worker advises nobody there, but may export.
    const ofVisits = farmCount > 0 ? [exportMany] : [];
    return (
      <>
        <Button icon="file-table-outline" {...importClients} />
        <MoreTools tools={[...ofVisits, ...more.filter((tool) => tool.worksWithNoFarms)]} />
      </>
    );
  }
  return (
    <>
      <WorkListEntry />
      <Shortcuts actions={shortcuts} />
      <SideBySide>
        <Button
          icon="account-group-outline"
          label={t('clients.title')}
          onPress={() => navigate('Clients', {})}
        />
        <MoreTools tools={more} />
      </SideBySide>
    </>
  );
}

function MoreTools({ tools }: { tools: Tool[] }): ReactNode {
  const { t } = useWords();
  const [isOpen, setOpen] = useState(false);
  if (tools.length === 0) return null;

  return (
    <>
      <Button icon="dots-horizontal" label={t('farms.more')} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={t('farms.moreTitle')} onClose={() => setOpen(false)}>
          {tools.map(({ icon, label, hint, onPress }) => (
            <Row
              key={label}
              icon={icon}
              title={label}
              subtitle={hint}
              onPress={() => {
                setOpen(false);
                onPress();
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
