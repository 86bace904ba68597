import type { MachineBody } from '../farms/machine';
import type { PersonBody } from '../farms/person';
import type { AskedMeaning, ListedRow, Question } from '../plot-lists/listReading';
import { Questions } from '../plot-lists/questions';
import { plotRowReaderFor, plotsOfFarm } from '../plot-lists/readSheets';
import type { Sheet } from '../plot-lists/sheet';
import type { Day } from '../values/day';
import { remembered } from '../values/remembered';
import type { ClientTable } from './clientTables';
import { type DetailMeaning, farmMeanings } from './detailColumns';
import { detailReadersFor } from './detailReader';
import { readMachine, readPerson } from './readCrew';
import { type ListedClient, plotRowsOf } from './splitClients';

export type ClientQuestion = Question<AskedMeaning | DetailMeaning>;

export type ClientContents = {
  plots: ListedRow[];
  people: PersonBody[];
  machines: MachineBody[];
  questions: ClientQuestion[];
  /** Those that are open about its people and machines. */
  crewQuestionIds: string[];
};

/** Reads one client at a time, so that a long list need not hold the screen. */
export function clientReaderFor(
  sheets: Sheet[],
  answers: Record<string, string>,
  today: Day,
): (client: ListedClient) => ClientContents {
  const plotReaderOf = remembered(plotRowReaderFor);
  const detailReaderOf = remembered(detailReadersFor);

  return remembered(({ name, blocks, details }: ListedClient) => {
    const ofPlots = new Questions(answers);
    const rows = blocks.flatMap((block) =>
      plotRowsOf(block).map((row) => plotReaderOf(block.table)(row, ofPlots)),
    );
    const plots = plotsOfFarm(rows, sheets, ofPlots);

    const ofCrew = new Questions<DetailMeaning>(answers);
    const crewQuestionIds: string[] = [];
    const ask = ofCrew.askerFor(crewQuestionIds);
    const holder = { holderName: '', holderTaxId: '', ...details, name };
    const crew = blocks
      .filter(({ table }) => listsCrew(table))
      .flatMap((block) => block.rows.map((row) => detailReaderOf(block.table)(row, ask)));
    const people = crew.flatMap((row) => readPerson(row, holder) ?? []);
    const machines = crew.flatMap((row) => readMachine(row, holder, today) ?? []);

    return { plots, people, machines, questions: [...ofCrew.all, ...ofPlots.all], crewQuestionIds };
  });
}

function listsCrew({ details }: ClientTable): boolean {
  return details.size > farmMeanings.filter((meaning) => details.has(meaning)).length;
}
