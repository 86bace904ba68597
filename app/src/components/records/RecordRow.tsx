import { plotIdsIn, plotsOf } from '@notebook/domain/records/envelope';
import type { Parts } from '@notebook/domain/records/job';
import type { RecordPart } from '@notebook/domain/records/recordParts';
import { syncStateOfAll } from '@notebook/domain/values/saved';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { PlotLabel } from '../../database/queries/farms';
import { namePlots } from '../../describe/plotWords';
import { joinParts } from '../../describe/recordWords';
import { useWords } from '../../i18n/useWords';
import { useToday } from '../../services/useToday';
import { Row } from '../../ui/Row';
import { Tag } from '../../ui/Tag';
import { SyncMark } from '../sync/SyncMark';
import { AnotherTicketButton } from './AnotherTicketButton';
import { describeEntry } from './describeEntry';

type Props = {
  parts: Parts<RecordPart>;
  plots: PlotLabel[];
  /** For a list with no day headings. */
  dated?: boolean;
};

/** A record, or a whole job. */
export function RecordRow({ parts, plots, dated }: Props): ReactNode {
  const [record] = parts;
  const words = useWords();
  const { t } = words;
  const { navigate } = useNavigation();
  const today = useToday();
  const own = plotsOf({ plotIds: plotIdsIn(parts) }, plots);
  const place = dated ? words.format.day(record.date) : namePlots(own, words);
  const crops = own.flatMap(({ id, plantings }) => (plantings ? [{ id, plantings }] : []));
  const { look, title, summary } = describeEntry(parts, words, crops);
  const syncState = syncStateOfAll(parts);
  const isOutsideCatalogue = parts.some(
    (part) =>
      part.type === 'treatment' && part.lines.some(({ origin }) => origin.kind === 'outside'),
  );

  return (
    <Row
      {...look}
      title={summary}
      subtitle={joinParts(title, place)}
      onPress={() => navigate('RecordDetail', { recordId: record.id })}
    >
      {isOutsideCatalogue && (
        <Tag tone="warning" icon="book-off-outline" label={t('terms.outsideCatalogue')} />
      )}
      {record.carriedFrom && (
        <Tag
          icon="history"
          label={t('records.grazingSince', { day: words.format.day(record.carriedFrom) })}
        />
      )}
      {record.type === 'grazing' && record.endDate === null && (
        <Tag tone="good" icon="progress-clock" label={t('records.stillGrazing')} />
      )}
      {syncState !== 'synced' && <SyncMark state={syncState} />}
      {record.type === 'harvest' && record.date === today && (
        <AnotherTicketButton ticket={record} />
      )}
    </Row>
  );
}
