import type { ClientMeaning } from '@notebook/domain/client-lists/clientTables';
import type { SheetReading } from '@notebook/domain/plot-lists/listReading';
import { shorten } from '@notebook/domain/values/text';
import { type ReactNode, useState } from 'react';

import { nameColumn } from '../../describe/listWords';
import { joinParts } from '../../describe/recordWords';
import { useWords } from '../../i18n/useWords';
import { OptionSheet } from '../../ui/fields/OptionSheet';
import { optionsOf } from '../../ui/fields/options';
import { Row } from '../../ui/Row';
import { Tag } from '../../ui/Tag';

type Props<Meant> = {
  column: SheetReading<Meant>['columns'][number];
  meanings: readonly Meant[];
  onChange(meaning: Meant | null): void;
};

const mostOfSample = 24;

/** What one of a list's columns was taken for. A tap changes it. */
export function ColumnRow<Meant extends ClientMeaning>({
  column,
  meanings,
  onChange,
}: Props<Meant>): ReactNode {
  const words = useWords();
  const { t } = words;
  const [isOpen, setOpen] = useState(false);
  const name = nameColumn(column, words);
  const value = column.meaning ?? 'ignored';
  const labelOf = (one: ClientMeaning | 'ignored') =>
    one === 'ignored' ? t('plotImport.ignored') : t(`plotImport.meanings.${one}`);

  function pick(picked: Meant | 'ignored'): void {
    setOpen(false);
    onChange(meanings.find((meaning) => meaning === picked) ?? null);
  }

  return (
    <>
      <Row
        title={name}
        subtitle={joinParts(...column.samples.map((sample) => shorten(sample, mostOfSample)))}
        onPress={() => setOpen(true)}
      >
        <Tag
          icon={column.meaning ? 'arrow-right' : 'eye-off-outline'}
          tone={column.meaning ? 'good' : 'neutral'}
          label={labelOf(value)}
        />
      </Row>
      {isOpen && (
        <OptionSheet
          title={t('plotImport.whatIs', { name })}
          options={optionsOf<Meant | 'ignored'>(['ignored', ...meanings], labelOf)}
          value={value}
          onPick={pick}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
