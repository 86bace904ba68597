import { createHash, randomBytes } from 'node:crypto';

import { saved } from './builders';
import { creationOf } from './serverFarm';

export function aPaper(fields = {}) {
  return saved({
    id: 'paper',
    kind: 'other',
    date: '2027-06-01',
    validUntil: null,
    title: '',
    subject: { table: 'farms', id: 'farm' },
    ...fields,
  });
}

/** A photo row that makes a PDF part of a paper, with bytes that start as a PDF does. */
export function newPdf(subjectId = 'paper') {
  const bytes = Buffer.concat([Buffer.from('%PDF-1.7\n'), randomBytes(2000)]);
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  const row = saved({ subjectTable: 'papers', subjectId, sha256, pdfName: 'F-17' });
  return { change: creationOf('photos', row), bytes, sha256, url: `/farms/farm/photos/${sha256}` };
}
