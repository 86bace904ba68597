import type { Purchase } from '@notebook/domain/stock/purchase';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useLockingCampaign } from '../../components/farms/useLockingCampaign';
import { useMembers } from '../../components/farms/useMembers';
import { GoneScreen } from '../../components/GoneScreen';
import { PaperRow } from '../../components/papers/PaperRow';
import { DeleteButton } from '../../components/rows/DeleteButton';
import { HistoryRow } from '../../components/sync/HistoryRow';
import { RowSyncNotice } from '../../components/sync/RowSyncNotice';
import { useLocalData } from '../../database/localData';
import { readPapersOn } from '../../database/queries/papers';
import { deleteRow } from '../../database/saveRow';
import { useFarmQuery, useRow } from '../../database/useLiveQuery';
import { joinParts } from '../../describe/recordWords';
import {
  describeBought,
  describeGoods,
  describeLotAndExpiry,
  invoiceFacts,
} from '../../describe/storeWords';
import { useWords } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { Facts } from '../../ui/Facts';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';

export function PurchaseScreen({ route }: ScreenPropsOf<'Purchase'>): ReactNode {
  const purchase = useRow('purchases', route.params.purchaseId);
  return purchase ? <PurchaseDetail purchase={purchase} /> : <GoneScreen />;
}

function PurchaseDetail({ purchase }: { purchase: Purchase }): ReactNode {
  const { id: purchaseId, farmId } = purchase;
  const words = useWords();
  const { t } = words;
  const local = useLocalData();
  const { navigate } = useNavigation();
  const { may, mayChange } = useMembers(farmId);
  const locking = useLockingCampaign('purchases', purchase);
  const isEditable = locking === null && mayChange('purchases', purchase);
  const papers = useFarmQuery(readPapersOn, farmId, 'purchases', [purchaseId]);
  const addInvoice = () =>
    navigate('PaperForm', { farmId, subject: { table: 'purchases', id: purchaseId } });
  const edit = () => navigate('PurchaseForm', { farmId, purchaseId });

  return (
    <Screen
      title={t('store.purchase')}
      footer={isEditable && <Button kind="main" label={t('common.edit')} onPress={edit} />}
    >
      <RowSyncNotice table="purchases" rowId={purchaseId} />
      {locking && (
        <Notice
          icon="lock-outline"
          title={t('campaigns.closedTitle', { year: locking.year })}
          text={t('campaigns.closedText')}
        />
      )}
      <Facts facts={invoiceFacts(purchase, words)} />
      <RowGroup>
        {purchase.lines.map((line, place) => (
          <Row
            key={place}
            title={line.item.name}
            subtitle={joinParts(describeGoods(line.item, words), describeLotAndExpiry(line, words))}
            aside={<Text kind="strong">{describeBought(line, words)}</Text>}
          />
        ))}
      </RowGroup>
      <RowGroup>
        {papers.map((paper) => (
          <PaperRow key={paper.id} onSubject paper={paper} />
        ))}
      </RowGroup>
      {papers.length === 0 && may('write:papers') && (
        <Button icon="paperclip" label={t('store.addInvoice')} onPress={addInvoice} />
      )}
      <HistoryRow table="purchases" row={purchase} />
      {isEditable && (
        <DeleteButton
          title={t('store.deletePurchase')}
          text={t('store.deletePurchaseText')}
          onDelete={() => deleteRow(local, 'purchases', purchase)}
        />
      )}
    </Screen>
  );
}
