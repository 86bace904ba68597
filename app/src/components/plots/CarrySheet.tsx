import type { FieldRecord, RecordBody } from '@notebook/domain/records/record';
import type { ReactNode } from 'react';
import { Divider } from 'react-native-paper';

import { describeCarried } from '../../describe/plotChangeWords';
import { joinParts } from '../../describe/recordWords';
import { summaryOfRecord } from '../../describe/summaryOfRecord';
import { useWords } from '../../i18n/useWords';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/layout';
import { List } from '../../ui/List';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import type { Answering } from './useSheetQuestion';

type Props = Answering<boolean> & { offered: { record: FieldRecord; carried: RecordBody }[] };

/** Offers to give records their plots' new area, with each figure before and after. */
export function CarrySheet({ offered, onAnswer }: Props): ReactNode {
  const words = useWords();
  const { t, format } = words;
  const count = offered.length;

  return (
    <Sheet tall title={t('plotHistory.carryTitle')} onClose={() => onAnswer(null)}>
      <List
        data={offered}
        keyExtractor={({ record }) => record.id}
        ListHeaderComponent={
          <Column padded>
            <Text>{t('plotHistory.carryText', { count })}</Text>
          </Column>
        }
        renderItem={({ item: { record, carried } }) => (
          <Row
            title={joinParts(t(`terms.recordTypes.${record.type}`), format.day(record.date))}
            subtitle={summaryOfRecord(record, words)}
          >
            <Text kind="small">{describeCarried(record, carried, words).join('\n')}</Text>
          </Row>
        )}
      />
      <Divider />
      <Column padded gap="small">
        <Button
          kind="main"
          label={t('plotHistory.carry', { count })}
          onPress={() => onAnswer(true)}
        />
        <Button kind="plain" label={t('plotHistory.leave')} onPress={() => onAnswer(false)} />
      </Column>
    </Sheet>
  );
}
