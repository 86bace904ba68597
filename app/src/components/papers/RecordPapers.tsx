import type { Parts } from '@notebook/domain/records/job';
import { hasPapers } from '@notebook/domain/records/productLine';
import type { FieldRecord } from '@notebook/domain/records/record';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { readPapersOn } from '../../database/queries/papers';
import { useFarmQuery } from '../../database/useLiveQuery';
import { useWords } from '../../i18n/useWords';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { useMembers } from '../farms/useMembers';
import { PaperRow } from './PaperRow';

/** An analysis's report, or the labels of products from outside the catalogue. Others show nothing. */
export function RecordPapers({ parts }: { parts: Parts<FieldRecord> }): ReactNode {
  const [{ id, farmId, type }] = parts;
  const { t } = useWords();
  const { navigate } = useNavigation();
  const mayAdd = useMembers(farmId).may('write:papers');
  const papers = useFarmQuery(
    readPapersOn,
    farmId,
    'records',
    parts.map((part) => part.id),
  );
  const subject = { table: 'records', id } as const;
  const unlabelled = outsideProductsIn(parts).filter(
    (name) => !papers.some(({ kind, title }) => kind === 'label' && title === name),
  );

  return (
    <>
      {papers.length > 0 && (
        <RowGroup>
          {papers.map((paper) => (
            <PaperRow key={paper.id} onSubject paper={paper} />
          ))}
        </RowGroup>
      )}
      {mayAdd && type === 'analysis' && papers.length === 0 && (
        <Button
          icon="paperclip"
          label={t('papers.addReport')}
          onPress={() => navigate('PaperForm', { farmId, subject })}
        />
      )}
      {mayAdd &&
        unlabelled.map((product) => (
          <Button
            key={product}
            icon="paperclip"
            label={t('papers.addLabel', { product })}
            onPress={() => navigate('PaperForm', { farmId, subject, labelOf: product })}
          />
        ))}
    </>
  );
}

function outsideProductsIn(parts: FieldRecord[]): string[] {
  const names = parts
    .flatMap((part) => (part.type === 'treatment' ? part.lines : []))
    .filter(({ origin }) => origin.kind === 'outside' && hasPapers(origin.reason))
    .map(({ productName }) => productName);
  return [...new Set(names)];
}
