import type { ReactNode } from 'react';

import { GoneScreen } from '../../components/GoneScreen';
import { useRow } from '../../database/useLiveQuery';
import type { ScreenPropsOf } from '../../routes';
import { EditPlotForm } from './EditPlotForm';
import { NewPlotForm } from './NewPlotForm';

export function PlotFormScreen({ route }: ScreenPropsOf<'PlotForm'>): ReactNode {
  const { plotId } = route.params;
  const plot = useRow('plots', plotId);

  if (plotId === undefined) return <NewPlotForm {...route.params} />;
  return plot ? <EditPlotForm plot={plot} /> : <GoneScreen />;
}
