import { advisorsAmong } from '@notebook/domain/farms/member';
import type { CampaignBook } from '@notebook/domain/notebook/campaignBook';
import type { Signer } from '@notebook/domain/recommendations/signature';
import { recordsOfType } from '@notebook/domain/records/record';
import { spanishDate } from '@notebook/domain/values/day';
import { groupBy } from '@notebook/domain/values/groupBy';

import { type ReportTable, tableOf } from './reportTable';

type Advisor = Omit<Signer, 'signedOn'>;

const ownAccountRemark =
  'Lo firmado desde la cuenta de la explotación no procede de un asesor vinculado: lleva el nombre y los números que puso quien maneja esa cuenta, sea el titular o un asesor que le lleva el cuaderno.';

/** Those who are linked or have signed. Namesakes with other numbers are listed apart. */
export function advisorsOf(book: CampaignBook): Advisor[] {
  const signers = recordsOfType(book.records, 'treatment').flatMap(
    (treatment) => book.signerOf(treatment) ?? [],
  );
  const linked = advisorsAmong(book.members)
    .map(({ displayName: name, taxId = '', ropoNumber = '' }) => ({
      name,
      taxId,
      ropoNumber,
      byOwner: false,
    }))
    .filter((member) => !signers.some(({ name, byOwner }) => name === member.name && !byOwner));

  const alike = groupBy<Advisor, string>(
    [...linked, ...signers],
    ({ name, taxId, ropoNumber, byOwner }) => [name, taxId, ropoNumber, byOwner].join(),
  );
  return [...alike.values()].flatMap((same) => same.slice(0, 1));
}

export function advisorTable(book: CampaignBook, pestManagement: string): ReportTable {
  const advisors = advisorsOf(book);
  const table = tableOf('1.4 Asesor, agrupación o entidad de asesoramiento', advisors, [
    { head: 'Nombre o razón social', width: 55, cell: ({ name }) => name },
    { head: 'NIF', width: 18, cell: ({ taxId }) => taxId },
    { head: 'Nº de identificación (ROPO)', width: 28, cell: ({ ropoNumber }) => ropoNumber },
    { head: 'Tipo de explotación', width: 22, cell: () => pestManagement },
    {
      head: 'Origen de los datos',
      width: 31,
      cell: ({ byOwner }) => (byOwner ? 'Cuenta de la explotación' : 'Cuenta del asesor'),
    },
  ]);
  return advisors.some(({ byOwner }) => byOwner) ? { ...table, remark: ownAccountRemark } : table;
}

export function nameSigner(signer: Signer | null): string {
  return signer ? withAccount(signer, signer.name) : '';
}

export function describeSigner(signer: Signer | null): string {
  if (signer === null) return '';
  return withAccount(
    signer,
    `${signer.name}, ROPO ${signer.ropoNumber}, ${spanishDate(signer.signedOn)}`,
  );
}

function withAccount({ byOwner }: Signer, text: string): string {
  return byOwner ? `Desde la cuenta de la explotación, a nombre de ${text}` : text;
}
