import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { fewestPlotsToGroup } from '../../components/plots/plotSets';
import { useWords } from '../../i18n/useWords';
import type { Routes } from '../../routes';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/layout';
import { PlotGroups } from './PlotGroups';

type Props = Routes['PlotList'] & { plotCount: number };

/** What is done to many plots at once, a few times a year. */
export function PlotTools({ plotCount, ...place }: Props): ReactNode {
  const { farmId } = place;
  const { t } = useWords();
  const { navigate } = useNavigation();

  return (
    <Column gap="medium">
      {plotCount > 0 && (
        <Button
          icon="autorenew"
          label={t('plots.changeCrop')}
          onPress={() => navigate('ChangeCrop', { farmId })}
        />
      )}
      <Button
        icon="map-marker-plus-outline"
        label={t('plotMap.open')}
        onPress={() => navigate('AddFromMap', place)}
      />
      <Button
        icon="table-arrow-down"
        label={t('plots.import')}
        onPress={() => navigate('PlotImport', place)}
      />
      {plotCount >= fewestPlotsToGroup && <PlotGroups farmId={farmId} />}
    </Column>
  );
}
