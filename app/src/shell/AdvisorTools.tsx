import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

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
export function AdvisorTools({ hasFarms }: { hasFarms: boolean }): ReactNode {
  const { t } = useWords();
  const { navigate } = useNavigation();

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
    { icon: 'export-variant', label: t('farms.export'), onPress: () => navigate('ExportMany') },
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

  if (!hasFarms) {
    return (
      <>
        <Button icon="file-table-outline" {...importClients} />
        <MoreTools tools={more.filter((tool) => tool.worksWithNoFarms)} />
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
