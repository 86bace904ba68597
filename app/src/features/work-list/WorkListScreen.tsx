import { shorten } from '@notebook/domain/values/text';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useUser } from '../../api/signedIn';
import { useMyChanges } from '../../catalogue/useMyChanges';
import { ClientScopeChoice } from '../../components/farms/ClientScopeChoice';
import { useClientScope } from '../../components/farms/useClientScope';
import { usePullToRefresh } from '../../components/sync/usePullToRefresh';
import { useLiveQuery } from '../../database/useLiveQuery';
import { describeCatch } from '../../describe/describeCatch';
import { joinParts } from '../../describe/recordWords';
import { useWords } from '../../i18n/useWords';
import { useToday } from '../../services/useToday';
import { Column } from '../../ui/layout';
import { List, ListHeading } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { EmptyState } from '../../ui/states';
import { accents } from '../../ui/theme';
import { type Job, JobRow } from './JobRow';
import { readWorkList } from './readWorkList';
import { useMarkedCount } from './useMarkedCount';

const longestExcerpt = 100;

export function WorkListScreen(): ReactNode {
  const { t } = useWords();
  const { hasTeamFarms } = useClientScope();
  const sections = useJobsByHeading().filter(([, jobs]) => jobs.length > 0);

  return (
    <Screen title={t('workList.title')} scrolls={false}>
      <List
        {...usePullToRefresh()}
        data={sections.flatMap(([heading, jobs]) => [heading, ...jobs])}
        getItemType={(item) => typeof item}
        renderItem={({ item }) =>
          typeof item === 'string' ? <ListHeading title={item} /> : <JobRow {...item} />
        }
        ListHeaderComponent={
          hasTeamFarms ? (
            <Column padded>
              <ClientScopeChoice />
            </Column>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="check-all"
            title={t('workList.emptyTitle')}
            text={t('workList.emptyText')}
          />
        }
      />
    </Screen>
  );
}

function useJobsByHeading(): [string, Job[]][] {
  const words = useWords();
  const { t, format } = words;
  const { navigate } = useNavigation();
  const { hiddenIds } = useClientScope('write:farms');
  const work = useLiveQuery(readWorkList, useUser().id, useToday(), hiddenIds);
  const markedCount = useMarkedCount(hiddenIds);
  const { unseenCount } = useMyChanges();
  const on = (farmId: string, place = '') => joinParts(work.farmNames.get(farmId) ?? '', place);

  const incidentJobs = work.incidents.map(({ id, farmId, plotName, description }): Job => ({
    icon: 'alert-outline',
    accent: accents.red,
    title: on(farmId, plotName),
    subtitle: shorten(description, longestExcerpt),
    onPress: () => navigate('Incident', { incidentId: id }),
    answers: { farmId, sighting: { incidentId: id }, subject: joinParts(plotName, description) },
  }));
  const trapJobs = work.traps.map((trap): Job => ({
    icon: 'trending-up',
    accent: accents.red,
    title: on(trap.farmId, trap.pest),
    subtitle: describeCatch(trap, words),
    onPress: () => navigate('Trap', { trapId: trap.trapId }),
    answers: {
      farmId: trap.farmId,
      sighting: { trapId: trap.trapId },
      subject: joinParts(trap.name, trap.pest),
    },
  }));
  const breachJobs = work.breaches.map(({ farmId, campaignId, year, count }): Job => ({
    icon: 'alert-octagon-outline',
    accent: accents.gold,
    title: on(farmId),
    subtitle: joinParts(t('checks.breachCount', { count }), t('campaigns.named', { year })),
    onPress: () => navigate('NotebookCheck', { farmId, campaignId }),
  }));
  const messageJobs = work.unread.map(({ farmId, latestText }): Job => ({
    icon: 'message-outline',
    title: on(farmId),
    subtitle: shorten(latestText, longestExcerpt),
    onPress: () => navigate('FarmHome', { farmId, screen: 'Messages' }),
  }));
  const declineJobs = work.declines.map(({ id, farmId, productName, declinedBecause }): Job => ({
    icon: 'close-circle-outline',
    accent: accents.gold,
    title: on(farmId, productName),
    subtitle: shorten(declinedBecause, longestExcerpt) || t('followUp.noReason'),
    onPress: () => navigate('Recommendation', { recommendationId: id }),
  }));
  const overdueJobs = work.overdue.map(({ id, farmId, productName, until, farmCount }): Job => ({
    icon: 'clock-alert-outline',
    accent: accents.gold,
    title:
      farmCount === 1
        ? on(farmId, productName)
        : joinParts(t('farms.count', { count: farmCount }), productName),
    subtitle: t('recommendations.overdue', { day: format.dayAndMonth(until) }),
    onPress: () =>
      navigate(farmCount === 1 ? 'Recommendation' : 'RecommendationFarms', {
        recommendationId: id,
      }),
  }));
  const behindJobs = (['silent', 'expiring'] as const)
    .filter((filter) => work.behind[filter] > 0)
    .map((filter): Job => ({
      icon: filter === 'silent' ? 'sleep' : 'calendar-alert',
      accent: accents.gold,
      title: t(`clients.${filter}Count`, { count: work.behind[filter] }),
      subtitle: t(`clients.${filter}Hint`),
      onPress: () => navigate('Clients', { filter }),
    }));
  const signing: Job = {
    icon: 'draw-pen',
    title: t('workList.unsigned', { count: work.unsignedCount }),
    subtitle: t('workList.unsignedHint'),
    onPress: () => navigate('SignTreatments', {}),
  };
  const changes: Job = {
    icon: 'book-sync-outline',
    title: t('changes.count', { count: unseenCount }),
    subtitle: t('changes.hint'),
    onPress: () => navigate('MyChanges'),
  };
  const marked: Job = {
    icon: 'warehouse',
    accent: accents.gold,
    title: t('inStore.markedCount', { count: markedCount }),
    subtitle: t('inStore.markedHint'),
    onPress: () => navigate('MyChanges'),
  };

  return [
    [t('workList.incidents'), incidentJobs],
    [t('workList.traps'), trapJobs],
    [t('followUp.declines'), declineJobs],
    [t('workList.breaches'), breachJobs],
    [t('workList.messages'), messageJobs],
    [t('workList.overdue'), overdueJobs],
    [t('clients.behind'), behindJobs],
    [t('inStore.heading'), markedCount > 0 ? [marked] : []],
    [t('catalogue.title'), unseenCount > 0 ? [changes] : []],
    [t('recommendations.toSign'), work.unsignedCount > 0 ? [signing] : []],
  ];
}
