import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { useMembers } from '../../components/farms/useMembers';
import { UnfinishedDrafts } from '../../forms/UnfinishedDrafts';
import { useWords } from '../../i18n/useWords';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/layout';
import { EmptyState } from '../../ui/states';

/** Stands in for the records and incidents of a farm that has no plot to make them on. */
export function FirstPlot({ farmId }: { farmId: string }): ReactNode {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const { may } = useMembers(farmId);
  if (!may('write:plots'))
    return (
      <EmptyState icon="land-plots" title={t('plots.emptyTitle')} text={t('roles.noPlotsText')} />
    );

  return (
    <ScrollView>
      <Column padded gap="medium">
        <UnfinishedDrafts farmId={farmId} />
        <EmptyState icon="land-plots" title={t('plots.emptyTitle')} text={t('plots.emptyText')} />
        <Button
          kind="main"
          icon="map-marker-plus-outline"
          label={t('plotMap.open')}
          onPress={() => navigate('AddFromMap', { farmId })}
        />
        <Button
          icon="plus"
          label={t('plots.add')}
          onPress={() => navigate('PlotForm', { farmId })}
        />
        <Button
          icon="table-arrow-down"
          label={t('plots.import')}
          onPress={() => navigate('PlotImport', { farmId })}
        />
      </Column>
    </ScrollView>
  );
}
