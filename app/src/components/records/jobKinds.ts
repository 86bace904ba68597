import type { PlotCrops } from '@notebook/domain/farms/plot';
import type { JobKind } from '@notebook/domain/records/job';
import type { FieldRecord, RecordBody, RecordType } from '@notebook/domain/records/record';
import type { ComponentType } from 'react';

import { summaryOfFertigation } from '../../describe/fertigationWords';
import { summaryOfParts, summaryOfRelease } from '../../describe/summaryOfRecord';
import type { Words } from '../../i18n/useWords';
import type { Fact } from '../../ui/Facts';
import { fertigationLook, recordLooks } from '../../ui/recordLooks';
import { PassDetails } from '../treatments/PassDetails';
import { FertigationDetail } from './FertigationDetail';

type JobView = {
  look: (typeof recordLooks)[RecordType];
  title(words: Words): string;
  /** One line, without its date or plots. A list gives it only the parts of the campaign on screen. */
  summary(parts: RecordBody[], words: Words, plots: PlotCrops[]): string;
  /** On its page, in place of each part's own facts. The facts that all parts share follow it. */
  Detail?: ComponentType<{ parts: FieldRecord[]; ownFacts: Fact[][] }>;
  /** What `useOpenRecordForm` opens to edit or repeat it. */
  form: RecordType;
};

export const jobKinds: Record<JobKind, JobView> = {
  pass: {
    look: recordLooks.treatment,
    title: ({ t }) => t('terms.recordTypes.treatment'),
    summary: summaryOfParts,
    Detail: PassDetails,
    form: 'treatment',
  },

  fertigation: {
    look: fertigationLook,
    title: ({ t }) => t('fertigation.title'),
    summary: summaryOfFertigation,
    Detail: FertigationDetail,
    form: 'fertiliser',
  },

  release: {
    look: recordLooks['non-chemical'],
    title: ({ t }) => t('occasional.measures.natural-enemies'),
    summary: summaryOfRelease,
    form: 'non-chemical',
  },
};
