import type { ReactNode } from 'react';

import { readPapersOn } from '../../database/queries/papers';
import type { PhotoEdits } from '../../database/queries/photos';
import { useFarmQuery } from '../../database/useLiveQuery';
import type { BoundField } from '../../forms/values';
import { useWords } from '../../i18n/useWords';
import { RowGroup } from '../../ui/Card';
import { PhotoField } from '../photos/PhotoField';
import { PaperRow } from './PaperRow';

type Props = BoundField<PhotoEdits> & {
  farmId: string;
  table: 'purchases' | 'people' | 'machines';
  /** Left out while the row is new. */
  rowId: string | undefined;
};

/**
 * Lists a row's papers in its form, and gathers the files of one more. Its value starts as
 * `noPhotoEdits`, and the form hands it to `attachPaper` after saving the row.
 */
export function PapersField({ farmId, table, rowId, ...field }: Props): ReactNode {
  const { t } = useWords();
  const papers = useFarmQuery(readPapersOn, farmId, table, rowId === undefined ? [] : [rowId]);

  return (
    <PhotoField
      ofPaper
      label={t(`papers.of.${table}`)}
      farmId={farmId}
      subjectId={undefined}
      {...field}
    >
      {papers.length > 0 && (
        <RowGroup>
          {papers.map((paper) => (
            <PaperRow key={paper.id} onSubject paper={paper} />
          ))}
        </RowGroup>
      )}
    </PhotoField>
  );
}
