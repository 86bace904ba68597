import type { ShoppingLine } from '@notebook/domain/stock/shoppingList';
import type { Decimal } from '@notebook/domain/values/decimal';
import type { ReactNode } from 'react';

import { GoneScreen } from '../../components/GoneScreen';
import { useFarmQuery, useRow } from '../../database/useLiveQuery';
import { joinParts } from '../../describe/recordWords';
import { describeHeld } from '../../describe/storeWords';
import { useAttempt } from '../../forms/useAttempt';
import { useWords, type Words } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import { useServices } from '../../services/services';
import { useToday } from '../../services/useToday';
import { Button } from '../../ui/Button';
import { List } from '../../ui/List';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { EmptyState } from '../../ui/states';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { readShoppingList } from './readShoppingList';
import { RegisterMark } from './RegisterMark';

export function ShoppingListScreen({ route }: ScreenPropsOf<'ShoppingList'>): ReactNode {
  const { farmId } = route.params;
  const words = useWords();
  const { t } = words;
  const { shareSheet } = useServices();
  const attempt = useAttempt();
  const farm = useRow('farms', farmId);
  const lines = useFarmQuery(readShoppingList, farmId);
  if (farm === null) return <GoneScreen />;

  const footer = lines.length > 0 && (
    <Button
      kind="main"
      icon="share-variant-outline"
      label={t('inStore.shopping.share')}
      onPress={() => attempt(() => shareSheet.shareText(textOf(farm.name, lines, words)))}
    />
  );

  return (
    <Screen title={t('inStore.shopping.title')} scrolls={false} footer={footer}>
      <List
        data={lines}
        keyExtractor={({ key }) => key}
        renderItem={({ item }) => <ShoppingRow line={item} />}
        ListEmptyComponent={
          <EmptyState
            icon="cart-outline"
            title={t('inStore.shopping.emptyTitle')}
            text={t('inStore.shopping.emptyText')}
          />
        }
      />
    </Screen>
  );
}

function ShoppingRow({ line }: { line: ShoppingLine }): ReactNode {
  const words = useWords();
  const { t, format } = words;
  const { item, needed, inStore, toBuy, until } = line;
  const today = useToday();
  const amountOf = (amount: Decimal) => describeHeld(amount, item.measure, words);
  const day = format.dayAndMonth(until);

  return (
    <Row
      title={item.name}
      subtitle={joinParts(
        numberOf(line, words),
        until < today ? '' : t('inStore.shopping.by', { day }),
      )}
      aside={<Text kind="strong">{amountOf(toBuy)}</Text>}
    >
      {Number(inStore) > 0 && (
        <Text kind="small" tone="neutral">
          {t('inStore.shopping.needed', { amount: amountOf(needed) })}
          {'\n'}
          {t('inStore.left', { amount: amountOf(inStore) })}
        </Text>
      )}
      {line.isHeldOtherwise && <Text kind="small">{t('inStore.shopping.otherMeasure')}</Text>}
      {until < today && (
        <Tag
          tone="warning"
          icon="clock-alert-outline"
          label={t('recommendations.overdue', { day })}
        />
      )}
      <RegisterMark regNo={item.code} />
    </Row>
  );
}

function numberOf({ item }: ShoppingLine, { t }: Words): string {
  return item.code && t('treatments.regNo', { regNo: item.code });
}

/** For the dealer, who needs the number: one product is sold under several names. */
function textOf(farmName: string, lines: ShoppingLine[], words: Words): string {
  const listed = lines.map((line) => {
    const amount = describeHeld(line.toBuy, line.item.measure, words);
    return `- ${joinParts(line.item.name, numberOf(line, words))}: ${amount}`;
  });
  return [joinParts(words.t('inStore.shopping.title'), farmName), ...listed].join('\n');
}
