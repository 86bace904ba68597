import type { Efficacy, Justification } from '@notebook/domain/records/treatment';

import { type ReportColumn, spanish } from './reportTable';

// What the tables of every kind of pest control share.

const { t } = spanish;

/** Alone in a cell, a small l would pass for a one. */
export const measureSigns = { l: 'L', kg: 'kg', units: t('catalogue.units') };

type Controlled = { record: { justification: Justification | null } };

export const reasonColumn: ReportColumn<Controlled> = {
  head: 'Justificación de la actuación',
  width: 24,
  cell: ({ record }) => record.justification && t(`terms.justifications.${record.justification}`),
};

export const efficacyColumn: ReportColumn<{ record: { efficacy: Efficacy | null } }> = {
  head: 'Eficacia',
  width: 12,
  cell: ({ record }) => record.efficacy && t(`terms.efficacies.${record.efficacy}`),
};
