import { plantingEditsOf } from '@notebook/domain/notebook/sownPlantings';
import type { ReactNode } from 'react';

import { useMembers } from '../../../components/farms/useMembers';
import { usePlotEditing } from '../../../components/plots/usePlotEditing';
import { useLocalData } from '../../../database/localData';
import type { AgreedPlotsEdit } from '../../../database/plots/savePlots';
import { readCitedPlots } from '../../../database/queries/farms';
import type { RecordFormParameters } from '../../../routes';
import type { SharedValues } from '../model/recordModel';
import type { WorkValues } from '../model/workModel';
import type { AgreeOnMore } from '../useRecordForm';
import { readAroundSowing } from './readAroundSowing';

type SownPlantings = {
  /** The open question, for the form to draw. */
  sheet: ReactNode;
  agreeOn: AgreeOnMore<WorkValues>;
};

/** Starts or moves a sowing's plantings, with the questions and the save of "Change crop". */
export function useSownPlantings({ farmId, recordId }: RecordFormParameters): SownPlantings {
  const { db } = useLocalData();
  const editing = usePlotEditing();
  const { may } = useMembers(farmId);

  function editsOf(values: WorkValues & SharedValues) {
    if (values.task !== 'sowing' || !may('write:plots')) return [];
    const sowing = { ...values, variety: values.variety.trim() };
    return plantingEditsOf(sowing, readAroundSowing(db, farmId, values, recordId));
  }

  return {
    sheet: editing.sheet,
    async agreeOn(values) {
      const agreed: AgreedPlotsEdit[] = [];
      for (const { plotIds, edit } of editsOf(values)) {
        const plots = readCitedPlots(db, [{ plotIds }]);
        if (edit.kind === 'planting' && !(await editing.mayReplace(plots, edit.from))) return null;

        const answer = await editing.agreeOn({ farmId, plotIds, edit });
        if (answer === null) return null;
        agreed.push(answer);
      }
      return () => editing.saveUntold(agreed);
    },
  };
}
