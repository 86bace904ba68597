import type { CampaignBook } from '@notebook/domain/notebook/campaignBook';
import type { LeftOut, SiexExport } from '@notebook/domain/siex/buildSiex';
import { canBeMended } from '@notebook/domain/siex/part';
import type { ReactNode } from 'react';

import { headlineOf } from '../../describe/headlineOf';
import { joinParts } from '../../describe/recordWords';
import { nameTreatedCrops } from '../../describe/treatmentWords';
import { useWords } from '../../i18n/useWords';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { describeFarmLacks, describeLacks, describeOmissions } from './describeOmissions';

/** `onMend` opens the list of all that the file lacks. */
type Mending = { onMend(): void };

type Props = Mending & { book: CampaignBook; siex: SiexExport };

export function SiexSummary({ book, siex, onMend }: Props): ReactNode {
  const words = useWords();
  const { t } = words;
  const count = siex.leftOut.length;
  const mend = { label: t('checks.siex.open'), onPress: onMend };

  if (siex.json === null)
    return <Notice tone="error" text={describeFarmLacks(book, words)} actions={[mend]} />;
  const lines = [
    count > 0 ? t('exporting.leftOut', { count }) : t('exporting.noneLeftOut'),
    ...describeOmissions(siex, words),
  ];
  return (
    <Notice
      tone={count > 0 || siex.omissions.length > 0 ? 'neutral' : 'good'}
      title={t('exporting.included', { count: siex.includedCount })}
      actions={siex.leftOut.some(({ lacks }) => canBeMended(lacks)) ? [mend] : []}
      text={lines.join('\n\n')}
    />
  );
}

export function LeftOutRow({ record, lacks, onMend }: LeftOut & Mending): ReactNode {
  const words = useWords();
  const isMendable = canBeMended(lacks);
  const { title, subtitle } = headlineOf({ table: 'records', body: record }, words);

  return (
    <Row
      title={title}
      subtitle={joinParts(subtitle, nameTreatedCrops([record], words))}
      onPress={isMendable ? onMend : undefined}
    >
      <Text kind="small" tone={isMendable ? 'warning' : 'neutral'}>
        {describeLacks(lacks, words)}
      </Text>
    </Row>
  );
}
