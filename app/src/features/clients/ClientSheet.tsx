import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useRenewal } from '../../components/crew/useRenewal';
import { useWords } from '../../i18n/useWords';
import { Button } from '../../ui/Button';
import type { IconName } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { type Lack, lacksOf } from './lacks';
import type { Client } from './readClients';

const icons: Record<Lack['mendedIn'], IconName> = {
  farm: 'sleep',
  details: 'card-account-details-outline',
  check: 'clipboard-check-outline',
  crew: 'calendar-alert',
};

/** What one client lacks, each with the way to where it is mended. */
export function ClientSheet({ client, onClose }: { client: Client; onClose(): void }): ReactNode {
  const words = useWords();
  const { navigate } = useNavigation();
  const renew = useRenewal();
  const { id: farmId, name } = client.farm;

  function openFarm(): void {
    onClose();
    navigate('FarmHome', { farmId });
  }

  function mend(lack: Lack): void {
    if (lack.mendedIn === 'farm') return openFarm();
    onClose();
    if (lack.mendedIn === 'crew') renew(lack.expiry);
    else if (lack.mendedIn === 'check')
      navigate('NotebookCheck', { farmId, campaignId: lack.campaignId });
    else navigate('FarmForm', { farmId });
  }

  return (
    <Sheet
      title={name}
      onClose={onClose}
      footer={<Button kind="main" label={words.t('clients.openFarm')} onPress={openFarm} />}
    >
      {lacksOf(client, words).map((lack, index) => (
        <Row key={index} icon={icons[lack.mendedIn]} title={lack.text} onPress={() => mend(lack)} />
      ))}
    </Sheet>
  );
}
