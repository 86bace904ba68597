import type { Plot } from '@notebook/domain/farms/plot';
import { namesEnclosure } from '@notebook/domain/farms/sigpac';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { readOutlines } from '../../database/queries/outlines';
import { readPlotsToOutline } from '../../database/queries/plotsToOutline';
import { useFarmQuery, useLiveQuery } from '../../database/useLiveQuery';
import { useWords } from '../../i18n/useWords';
import { useToday } from '../../services/useToday';
import { Button } from '../../ui/Button';
import { useMembers } from '../farms/useMembers';

/** Shown while a plot with a reference lacks its outline, or with `evenUnreferenced` while any does. */
export function GetOutlinesButton({
  farmId,
  evenUnreferenced = false,
}: {
  farmId: string;
  evenUnreferenced?: boolean;
}): ReactNode {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const plots = useFarmQuery(readPlotsToOutline, farmId, useToday());
  const { may } = useMembers(farmId);
  const hasReferences = plots.some(({ sigpacRef }) => namesEnclosure(sigpacRef));
  if (!may('write:outlines')) return null;
  if (!hasReferences && !(evenUnreferenced && plots.length > 0)) return null;

  return (
    <Button
      icon="vector-polygon"
      label={t(hasReferences ? 'getOutlines.getAll' : 'getOutlines.findAll')}
      onPress={() => navigate('GetOutlines', { farmId })}
    />
  );
}

/** Shown while the plot has no outline. */
export function PlotOutlineButton({ plot }: { plot: Plot }): ReactNode {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const outlines = useLiveQuery(readOutlines, [{ id: plot.id, sigpacRef: plot.sigpacRef }]);
  const { may } = useMembers(plot.farmId);
  if (outlines.size > 0 || plot.archived || !may('write:outlines')) return null;

  const hasReference = namesEnclosure(plot.sigpacRef);
  const place = { farmId: plot.farmId, plotId: plot.id };

  return (
    <Button
      icon={hasReference ? 'vector-polygon' : 'map-search-outline'}
      label={t(hasReference ? 'getOutlines.getOne' : 'getOutlines.findOne')}
      onPress={() => navigate(hasReference ? 'GetOutlines' : 'PlotOnMap', place)}
    />
  );
}
