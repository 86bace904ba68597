import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useUser } from '../api/signedIn';
import { CatalogueBanner } from '../components/catalogue/CatalogueBanner';
import { useLookUpAction } from '../components/catalogue/useLookUpAction';
import { SyncNotices } from '../components/sync/SyncNotices';
import { SyncStatus } from '../components/sync/SyncStatus';
import { NoFarms } from '../features/access/NoFarms';
import { MyChangesNotice } from '../features/catalogue/MyChangesNotice';
import { FarmList } from '../features/farms/FarmList';
import { UnfinishedDrafts } from '../forms/UnfinishedDrafts';
import { useWords } from '../i18n/useWords';
import { Button } from '../ui/Button';
import { HeaderBar } from '../ui/HeaderBar';
import { Screen } from '../ui/Screen';
import { AdvisorTools } from './AdvisorTools';

export function FarmListScreen(): ReactNode {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const isAdvisor = useUser().role === 'advisor';
  const add = {
    label: isAdvisor ? t('farms.addClient') : t('farms.add'),
    onPress: () => navigate('FarmForm', {}),
  };
  const link = { label: t('farms.link'), onPress: () => navigate('LinkFarm') };
  const lookUp = useLookUpAction({});
  const [first, second] = isAdvisor ? ([link, add] as const) : ([add, link] as const);

  return (
    <Screen
      title={t('farms.title')}
      scrolls={false}
      headerActions={[
        lookUp,
        { icon: 'help-circle-outline', label: t('farms.help'), onPress: () => navigate('Help') },
        { icon: 'cog-outline', label: t('account.settings'), onPress: () => navigate('Settings') },
      ]}
      subheader={
        <HeaderBar>
          <SyncStatus />
        </HeaderBar>
      }
      footer={<Button kind="main" icon="plus" {...first} />}
    >
      <FarmList
        renderFooter={(farmCount) => (
          <>
            {farmCount > 0 && <Button {...lookUp} />}
            <Button kind={farmCount > 0 ? 'plain' : 'outlined'} {...second} />
          </>
        )}
        whenNone={<NoFarms />}
        renderHeader={(farmCount) => (
          <>
            <SyncNotices />
            <CatalogueBanner />
            <MyChangesNotice />
            <UnfinishedDrafts farmId={null} />
            {isAdvisor && <AdvisorTools farmCount={farmCount} />}
          </>
        )}
      />
    </Screen>
  );
}
