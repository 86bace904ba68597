import { plantedOn, type Plot } from '@notebook/domain/farms/plot';
import type { PlotEdit } from '@notebook/domain/farms/plotEdits';
import type { Day } from '@notebook/domain/values/day';
import type { ReactNode } from 'react';

import { useLocalData } from '../../database/localData';
import { planPlotEdit, type PlotsEdit } from '../../database/plots/planPlotEdit';
import { type AgreedPlotsEdit, savePlotEdit } from '../../database/plots/savePlots';
import { namePlots } from '../../describe/plotWords';
import { useWords } from '../../i18n/useWords';
import { useOverlays } from '../../ui/Overlays';
import { CarrySheet } from './CarrySheet';
import { type AskInSheet, useSheetQuestion } from './useSheetQuestion';

export type PlotEditing = {
  /** The open question, for the screen to draw. */
  sheet: ReactNode;
  askInSheet: AskInSheet;
  /** Asks before a planting takes the place of one that starts on the same day. */
  mayReplace(plots: Plot[], day: Day): Promise<boolean>;
  /** Says why an edit is refused, or offers to carry records along. Null is to save nothing. */
  agreeOn<Edit extends PlotEdit>(request: PlotsEdit<Edit>): Promise<AgreedPlotsEdit<Edit> | null>;
  save(agreed: AgreedPlotsEdit, baseRevision?: string | null): void;
  /** For a form that saves more afterwards. Answers with what tells the user. */
  saveUntold(edits: AgreedPlotsEdit[]): () => void;
};

/** What every edit of a plot asks first, and tells afterwards. */
export function usePlotEditing(): PlotEditing {
  const words = useWords();
  const { t } = words;
  const local = useLocalData();
  const { confirm, toast } = useOverlays();
  const { sheet, askInSheet } = useSheetQuestion();

  function tellOf(saved: ReturnType<typeof savePlotEdit>[]): void {
    const count = saved
      .flatMap(({ followers }) => followers)
      .filter(({ crop }) => crop !== null).length;
    if (count > 0) toast(t('plotHistory.followed', { count }));
  }

  return {
    sheet,
    askInSheet,
    async mayReplace(plots, day) {
      const taken = plots.filter((plot) => plantedOn(plot, day) === day);
      if (taken.length === 0) return true;
      return confirm({
        title: t('plots.replaceTitle'),
        text: t('plots.replaceText', { plots: namePlots(taken, words) }),
        agreeLabel: t('plots.replace'),
      });
    },
    async agreeOn(request) {
      const { refusal, followers } = planPlotEdit(local.db, request);
      if (refusal !== null) {
        const title =
          refusal.code === 'closed-campaign'
            ? t('campaigns.closedTitle', { year: refusal.year })
            : t('plotHistory.refusedTitle');
        const { code, plotName } = refusal;
        await confirm({ title, text: t(`plotHistory.refusals.${code}`, { plotName }) });
        return null;
      }

      const offered = followers.flatMap(({ record, carried }) =>
        carried ? { record, carried } : [],
      );
      if (offered.length === 0) return request;

      const carriesRecords = await askInSheet<boolean>((onAnswer) => (
        <CarrySheet offered={offered} onAnswer={onAnswer} />
      ));
      return carriesRecords === null ? null : { ...request, carriesRecords };
    },
    save(agreed, baseRevision) {
      tellOf([savePlotEdit(local, { ...agreed, baseRevision })]);
    },
    saveUntold(edits) {
      const editId = local.randomId();
      const saved = edits.map((agreed) => savePlotEdit(local, agreed, editId));
      return () => tellOf(saved);
    },
  };
}
