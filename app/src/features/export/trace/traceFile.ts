import type { Farm } from '@notebook/domain/farms/farm';
import type { Trace } from '@notebook/domain/notebook/trace';

import type { LocalData } from '../../../database/localData';
import { readCalendar } from '../../../database/queries/campaigns';
import { writeTraceHtml } from '../../../reports/pdf/writeTraceHtml';
import type { Printer, SharedFile } from '../../../services/sharing';
import { slugOf } from '../exportFiles';

export async function traceFile(
  { local, printer }: { local: LocalData; printer: Printer },
  farm: Farm,
  trace: Trace,
): Promise<SharedFile> {
  const calendar = readCalendar(local.db, farm.id);
  const html = writeTraceHtml(trace, { farm, calendar }, local.clock.now().toISOString());
  const { name, end } = trace.lot;
  return {
    name: `${slugOf(`trazabilidad ${name.slice(0, 60) || end}`)}.pdf`,
    mimeType: 'application/pdf',
    content: await printer.printToPdf(html),
  };
}
