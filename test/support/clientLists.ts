import { clientTablesOf } from '@notebook/domain/client-lists/clientTables';
import { clientReaderFor } from '@notebook/domain/client-lists/readClient';
import { splitClients } from '@notebook/domain/client-lists/splitClients';
import type { Sheet } from '@notebook/domain/plot-lists/sheet';

import {
  type ClientImport,
  matchClients,
  planListedClient,
  stepsOfImport,
} from '../../app/src/database/importClients';
import type { LocalData } from '../../app/src/database/localData';
import { readFarms } from '../../app/src/database/queries/farms';

export function aTaxId(number: number) {
  const digits = 20_000_000 + number;
  return `${digits}${'TRWAGMYFPDXBNJZSQVHLCKE'[digits % 23]}`;
}

export function aSheet(name: string, ...lines: string[]) {
  return { name, rows: lines.map((line) => line.split(';')) };
}

/** Each client has its plots, an applicator and a sprayer. */
export function aCooperative(clientCount: number, plotsEach: number) {
  const clients = Array.from({ length: clientCount }, (_, number) => number);
  const plotsOf = (client: number) =>
    Array.from(
      { length: plotsEach },
      (_, plot) =>
        `Socio ${client};${aTaxId(client)};Haza ${plot};2,5;olivo;23:9:0:0:${client + 1}:${plot + 1}:1`,
    );
  return [
    aSheet(
      'Parcelas',
      'Titular;NIF;Parcela;Superficie;Cultivo;SIGPAC',
      ...clients.flatMap(plotsOf),
    ),
    aSheet(
      'Aplicadores',
      'NIF titular;Aplicador;ROPO;Nivel;Caducidad',
      ...clients.map((client) => `${aTaxId(client)};Peón ${client};R${client};Básico;31/03/2031`),
    ),
    aSheet(
      'Máquinas',
      'NIF titular;Máquina;ROMA;Depósito;Última inspección',
      ...clients.map((client) => `${aTaxId(client)};Atomizador;${client + 1};2.000 l;01/02/2025`),
    ),
  ];
}

/** What the preview shows, and the steps that its button would run. */
export function previewClients(
  local: LocalData,
  sheets: Sheet[],
  { answers = {}, decisions = {} } = {},
) {
  const split = splitClients(clientTablesOf(sheets), answers);
  const contentsOf = clientReaderFor(sheets, answers, '2027-06-15');
  const list: ClientImport = {
    clients: split.clients,
    contentsOf,
    decisions,
    startMonth: 1,
    language: 'es',
  };
  const matchOf = matchClients(list, readFarms(local.db));
  const plans = list.clients.map((client) =>
    planListedClient(local, list, client, matchOf(client)),
  );
  return { ...split, plans, steps: stepsOfImport(local, list, plans) };
}

export function importClients(local: LocalData, sheets: Sheet[], choices = {}) {
  const preview = previewClients(local, sheets, choices);
  for (const step of preview.steps) step();
  return preview;
}
