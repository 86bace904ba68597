import type { ClientMeaning } from '@notebook/domain/client-lists/clientTables';
import { cropName } from '@notebook/domain/crops/crops';

import type { Words } from '../i18n/useWords';
import { type Cell, type ReportTable, tableOf } from './tables/reportTable';
import { writeTables } from './writeWorkbook';

type SampleRow = Partial<Record<ClientMeaning, Cell>>;

/** The workbook to fill in for an import of clients, with one as an example. */
export function writeClientTemplate({ t, language }: Words): Promise<Uint8Array> {
  function sheet(title: string, rows: [SampleRow, ...SampleRow[]]): ReportTable {
    const meanings = Object.keys(rows[0]) as ClientMeaning[];
    const columns = meanings.map((meaning) => ({
      head: t(`plotImport.meanings.${meaning}`),
      cell: (row: SampleRow) => row[meaning] ?? '',
    }));
    return tableOf(title, rows, columns);
  }

  const holderName = t('clientImport.sample.holder');
  const client = { holderName, holderTaxId: '00000000T', farmName: t('clientImport.sample.farm') };
  return writeTables([
    sheet(t('clientImport.sample.clients'), [
      {
        ...client,
        reaCode: '',
        registryNo: '',
        schemes: t('terms.schemes.integrated'),
        address: 'Calle Mayor, 1',
        town: 'Baeza',
        postalCode: '23440',
        homeProvince: 'Jaén',
        phone: '',
        email: '',
      },
    ]),
    sheet(t('clientImport.sample.plots'), [
      {
        ...client,
        name: t('clientImport.sample.plot'),
        areaHa: { figure: '2.5' },
        crop: cropName('oil-olive', language),
        variety: 'Picual',
        sigpacRef: '23:9:0:0:12:50:1',
        irrigation: t('clientImport.sample.drip'),
        organic: t('common.no'),
      },
      {
        name: t('clientImport.sample.otherPlot'),
        areaHa: { figure: '4' },
        crop: cropName('barley', language),
        sigpacRef: '23:9:0:0:12:51:1',
        irrigation: t('clientImport.sample.dry'),
        organic: t('common.no'),
      },
    ]),
    sheet(t('clientImport.sample.people'), [
      {
        ...client,
        personName: holderName,
        personTaxId: client.holderTaxId,
        ropoNumber: '012300000U/1',
        cardLevel: t('crew.cardLevels.qualified'),
        cardExpiry: { day: '2034-03-31' },
      },
    ]),
    sheet(t('clientImport.sample.machines'), [
      {
        ...client,
        machineName: t('crew.machineExample'),
        romaNumber: '2300000001',
        tankCapacityL: { figure: '1500' },
        boughtOn: { day: '2018-02-15' },
        inspectedOn: { day: '2024-02-20' },
      },
    ]),
  ]);
}
