import type { Measure } from '@notebook/domain/catalogue/doseUnit';
import type { Movement } from '@notebook/domain/stock/movements';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsClosed } from '../../components/farms/useIsClosed';
import { useMembers } from '../../components/farms/useMembers';
import { SyncMark } from '../../components/sync/SyncMark';
import { readPlotNames } from '../../database/queries/farms';
import { useLiveQuery } from '../../database/useLiveQuery';
import { namePlots } from '../../describe/plotWords';
import { joinParts } from '../../describe/recordWords';
import { describeHeld, describeLotAndExpiry } from '../../describe/storeWords';
import { useWords, type Words } from '../../i18n/useWords';
import { Row } from '../../ui/Row';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';

type Props = { farmId: string; movement: Movement; measure: Measure };

/** A line of the ledger, which opens what it comes from. */
export function MovementRow({ farmId, movement, measure }: Props): ReactNode {
  const words = useWords();
  const { t } = words;
  const { navigate } = useNavigation();
  const { mayChange } = useMembers(farmId);
  const isClosed = useIsClosed(farmId, movement.date);
  const plots = useLiveQuery(readPlotNames, 'record' in movement ? movement.record.plotIds : []);
  const days = describeDays(movement, words);
  const figures = <Change movement={movement} measure={measure} />;

  if (movement.kind === 'purchase') {
    const { purchase, line } = movement;
    return (
      <Row
        title={t('store.purchase')}
        subtitle={joinParts(
          days,
          purchase.supplier,
          describeLotAndExpiry({ ...line, expiry: null }, words),
        )}
        aside={figures}
        onPress={() => navigate('Purchase', { purchaseId: purchase.id })}
      >
        {purchase.syncState !== 'synced' && <SyncMark state={purchase.syncState} />}
      </Row>
    );
  }

  if (movement.kind === 'count') {
    const { count } = movement;
    const amount = describeHeld(count.amount, measure, words);
    const isEditable = !isClosed && mayChange('stock_counts', count);
    const edit = () => navigate('StoreCountForm', { farmId, countId: count.id });
    return (
      <Row
        title={t('store.count')}
        subtitle={joinParts(days, t('store.countedAmount', { amount }))}
        aside={figures}
        onPress={isEditable ? edit : undefined}
      >
        {count.syncState !== 'synced' && <SyncMark state={count.syncState} />}
      </Row>
    );
  }

  const { record } = movement;
  return (
    <Row
      title={t(`terms.recordTypes.${record.type}`)}
      subtitle={joinParts(days, plots.length > 0 ? namePlots(plots, words) : '')}
      aside={figures}
      onPress={() => navigate('RecordDetail', { recordId: record.id })}
    >
      {movement.kind === 'uncounted' && (
        <Tag icon="help-circle-outline" label={t('store.notTakenOff')} />
      )}
    </Row>
  );
}

function describeDays({ date, endDate }: Movement, { format }: Words): string {
  return endDate ? `${format.shortDay(date)} – ${format.day(endDate)}` : format.day(date);
}

function Change({ movement, measure }: Omit<Props, 'farmId'>): ReactNode {
  const words = useWords();
  const { kind, change, balance } = movement;
  const isGain = Number(change) > 0;
  const amount = describeHeld(change, measure, words);

  return (
    <View style={styles.figures}>
      <Text kind="strong" tone={isGain ? 'good' : undefined}>
        {kind === 'uncounted' ? '?' : `${isGain ? '+' : ''}${amount}`}
      </Text>
      <Text kind="small" tone={Number(balance) < 0 ? 'warning' : 'neutral'}>
        {words.t('store.balance', { amount: describeHeld(balance, measure, words) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ figures: { alignItems: 'flex-end', maxWidth: '50%' } });
