import type { Enclosure } from '@notebook/domain/api/map';
import { blanksFilledBy, landOf } from '@notebook/domain/enclosures/land';
import { firstOpenDay } from '@notebook/domain/farms/calendar';
import type { Plot } from '@notebook/domain/farms/plot';
import { stateOn } from '@notebook/domain/farms/plotStates';
import { type Day, dayOf } from '@notebook/domain/values/day';

import { changeFarm, type LocalData } from '../localData';
import { readCalendar } from '../queries/campaigns';
import { saveOutline } from './saveOutline';
import { savePlotEdit } from './savePlots';

/** The day of the land that an outline draws: today, the next open day, or a change planned later. */
export function dayOfLand({ db, clock }: LocalData, plot: Plot): Day {
  const openDay = firstOpenDay(readCalendar(db, plot.farmId), dayOf(clock.now()));
  const isSameLand = stateOn(plot, openDay).facts.sigpacRef === plot.sigpacRef;
  return isSameLand ? openDay : (plot.plantings.at(-1)?.from ?? openDay);
}

/** Gives a plot an enclosure's reference and outline. Of its other values, only blanks are filled. */
export function saveEnclosure(local: LocalData, plot: Plot, enclosure: Enclosure): void {
  const { farmId, id: plotId } = plot;
  const { sigpacRef, outline: geometry } = enclosure;
  const day = dayOfLand(local, plot);
  const changes = { sigpacRef, ...blanksFilledBy(landOf(enclosure), stateOn(plot, day).facts) };

  changeFarm(local, farmId, () => {
    savePlotEdit(local, { farmId, plotIds: [plotId], edit: { kind: 'details', day, changes } });
    saveOutline(local, farmId, { plotId, sigpacRef, geometry });
  });
}
