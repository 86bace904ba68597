import type { Day } from '@notebook/domain/values/day';
import { type ReactNode, useState } from 'react';

import type { Answering } from '../../components/plots/useSheetQuestion';
import { useWords } from '../../i18n/useWords';
import { RowGroup } from '../../ui/Card';
import { Column } from '../../ui/layout';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { DaySheet } from './DaySheet';

type Props = Answering<{ from?: Day }> & { changes: string[]; day: Day };

/** Tells a correction from a change. Its answer has no `from` for what was always so. */
export function WhenSheet({ changes, day, onAnswer }: Props): ReactNode {
  const { t } = useWords();
  const [isDated, setDated] = useState(false);
  const text = changes.join('\n');

  if (isDated) {
    return (
      <DaySheet
        title={t('plotHistory.fromADay')}
        text={text}
        label={t('plotHistory.start')}
        agreeLabel={t('common.save')}
        initial={day}
        onAnswer={(from) => onAnswer(from === null ? null : { from })}
      />
    );
  }
  return (
    <Sheet title={t('plotHistory.whenTitle')} onClose={() => onAnswer(null)}>
      <Column padded>
        <Text>{text}</Text>
        <RowGroup>
          <Row
            icon="pencil-outline"
            title={t('plotHistory.always')}
            subtitle={t('plotHistory.alwaysText')}
            onPress={() => onAnswer({})}
          />
          <Row
            icon="calendar-arrow-right"
            title={t('plotHistory.fromADay')}
            subtitle={t('plotHistory.fromADayText')}
            onPress={() => setDated(true)}
          />
        </RowGroup>
      </Column>
    </Sheet>
  );
}
