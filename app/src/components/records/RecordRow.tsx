import { plotsOf } from '@notebook/domain/records/envelope';
import type { RecordPart } from '@notebook/domain/records/recordParts';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { PlotLabel } from '../../database/queries/farms';
import { namePlots } from '../../describe/plotWords';
import { joinParts } from '../../describe/recordWords';
import { summaryOfRecord } from '../../describe/summaryOfRecord';
import { useWords } from '../../i18n/useWords';
import { useToday } from '../../services/useToday';
import { recordLooks } from '../../ui/recordLooks';
import { Row } from '../../ui/Row';
import { Tag } from '../../ui/Tag';
import { SyncMark } from '../sync/SyncMark';
import { AnotherTicketButton } from './AnotherTicketButton';

type Props = {
  record: RecordPart;
  plots: PlotLabel[];
  /** For a list with no day headings. */
  dated?: boolean;
};

export function RecordRow({ record, plots, dated }: Props): ReactNode {
  const words = useWords();
  const { t } = words;
  const { navigate } = useNavigation();
  const today = useToday();
  const own = plotsOf(record, plots);
  const place = dated ? words.format.day(record.date) : namePlots(own, words);
  const crops = own.flatMap(({ id, plantings }) => (plantings ? [{ id, plantings }] : []));
  const isOutsideCatalogue =
    record.type === 'treatment' && record.lines.some(({ origin }) => origin.kind === 'outside');

  return (
    <Row
      {...recordLooks[record.type]}
      title={summaryOfRecord(record, words, crops)}
      subtitle={joinParts(t(`terms.recordTypes.${record.type}`), place)}
      end={
        record.type === 'harvest' && record.date === today ? (
          <AnotherTicketButton ticket={record} />
        ) : undefined
      }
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
      {record.syncState !== 'synced' && <SyncMark state={record.syncState} />}
    </Row>
  );
}
