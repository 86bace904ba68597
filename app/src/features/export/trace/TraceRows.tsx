import type { Received, Source } from '@notebook/domain/notebook/trace';
import type { ReactNode } from 'react';

import { joinParts } from '../../../describe/recordWords';
import {
  describeDays,
  describeDaysOf,
  describeReceived,
  describeSource,
  describeWait,
} from '../../../describe/traceWords';
import { useWords } from '../../../i18n/useWords';
import { Column } from '../../../ui/layout';
import { recordLooks } from '../../../ui/recordLooks';
import { Row } from '../../../ui/Row';
import { Tag } from '../../../ui/Tag';
import { Text } from '../../../ui/Text';

export const intervalLooks = {
  kept: { tone: 'good', icon: 'check-circle-outline' },
  unknown: { tone: 'warning', icon: 'help-circle-outline' },
  broken: { tone: 'error', icon: 'alert-octagon-outline' },
} as const;

export function SourceHeading({ source }: { source: Source }): ReactNode {
  const words = useWords();
  return (
    <Column padded gap="tiny">
      <Text kind="title" role="heading">
        {source.plot.name}
      </Text>
      <Text kind="small" tone="neutral">
        {`${describeSource(source, words)}\n${describeDays(source.period, words)}`}
      </Text>
      {source.received.length === 0 && <Text>{words.t('trace.nothingReceived')}</Text>}
    </Column>
  );
}

export function ReceivedRow(props: { received: Received; onPress(): void }): ReactNode {
  const { received, onPress } = props;
  const { record, intervals } = received;
  const words = useWords();

  return (
    <Row
      {...recordLooks[record.type]}
      title={describeReceived(received, words)}
      subtitle={joinParts(
        words.t(`terms.recordTypes.${record.type}`),
        describeDaysOf(received, words),
      )}
      onPress={onPress}
    >
      {intervals.map((interval, place) => (
        <Tag
          key={place}
          {...intervalLooks[interval.state]}
          label={joinParts(
            intervals.length > 1 ? interval.line.productName : '',
            describeWait(interval, words),
          )}
        />
      ))}
    </Row>
  );
}
