import type { ListFile } from '@notebook/domain/api/plotLists';
import {
  type ClientMeaning,
  clientTablesOf,
  describeClientTable,
} from '@notebook/domain/client-lists/clientTables';
import type { ClientDecision } from '@notebook/domain/client-lists/planClient';
import { clientReaderFor } from '@notebook/domain/client-lists/readClient';
import type { ClientSplit } from '@notebook/domain/client-lists/splitClients';
import type { SheetReading } from '@notebook/domain/plot-lists/listReading';
import { useMemo, useState } from 'react';

import { type ListChooser, useListChoices } from '../../../components/plot-lists/useListChoices';
import type { ClientImport } from '../../../database/importClients';
import { useWords } from '../../../i18n/useWords';
import { useToday } from '../../../services/useToday';
import { useClientSplit } from '../useClientSplit';

export type ClientReview = ListChooser<ClientMeaning> & {
  sheets: SheetReading<ClientMeaning>[];
  split: ClientSplit;
  notices: string[];
  list: ClientImport;
  /** Each is added to what was said of that client before. */
  decide(decisions: [clientId: string, ClientDecision][]): void;
  setStartMonth(month: number): void;
};

/** All that the user says about a list of clients, and the list split with it. Null until it is split. */
export function useClientReview(file: ListFile): ClientReview | null {
  const { language } = useWords();
  const today = useToday();
  const chooser = useListChoices<ClientMeaning>({ answers: file.answers });
  const [decisions, setDecisions] = useState<ClientImport['decisions']>({});
  const [startMonth, setStartMonth] = useState(1);
  const { answers } = chooser;
  const { sheets: chosenSheets, columns } = chooser.choices;

  const tables = useMemo(
    () => clientTablesOf(file.sheets, { sheets: chosenSheets, columns }),
    [file, chosenSheets, columns],
  );
  const sheets = useMemo(() => tables.map(describeClientTable), [tables]);
  const split = useClientSplit(tables, answers);
  const contentsOf = useMemo(
    () => clientReaderFor(file.sheets, answers, today),
    [file, answers, today],
  );
  const list = useMemo(
    () => ({ clients: split?.clients ?? [], contentsOf, decisions, startMonth, language }),
    [split, contentsOf, decisions, startMonth, language],
  );

  function decide(made: [string, ClientDecision][]): void {
    setDecisions((old) => {
      const all = { ...old };
      for (const [id, decision] of made) {
        const rows = { ...all[id]?.rows };
        for (const [rowId, ofRow] of Object.entries(decision.rows ?? {}))
          rows[rowId] = { ...rows[rowId], ...ofRow };
        all[id] = { ...all[id], ...decision, rows };
      }
      return all;
    });
  }

  if (split === null) return null;
  return { ...chooser, sheets, split, notices: file.notices, list, decide, setStartMonth };
}
