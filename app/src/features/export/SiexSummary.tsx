import type { LeftOut, SiexExport } from '@notebook/domain/siex/buildSiex';
import { canBeMended, type Lack } from '@notebook/domain/siex/part';
import { groupBy } from '@notebook/domain/values/groupBy';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useOpenRow } from '../../components/rows/useOpenRow';
import { headlineOf } from '../../describe/headlineOf';
import { useWords, type Words } from '../../i18n/useWords';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

export function SiexSummary({ farmId, siex }: { farmId: string; siex: SiexExport }): ReactNode {
  const words = useWords();
  const { t } = words;
  const { navigate } = useNavigation();
  const count = siex.leftOut.length;

  if (siex.json === null) {
    const fix = {
      label: t('farms.details'),
      onPress: () => navigate('FarmForm', { farmId, details: true }),
    };
    return <Notice tone="error" text={t('exporting.farmLacks')} actions={[fix]} />;
  }
  const lines = [
    ...describeOmissions(siex, words),
    count > 0 ? t('exporting.leftOut', { count }) : t('exporting.noneLeftOut'),
  ];
  return (
    <Notice
      tone={count > 0 || siex.omissions.length > 0 ? 'neutral' : 'good'}
      title={t('exporting.included', { count: siex.includedCount })}
      text={lines.join('\n\n')}
    />
  );
}

export function describeOmissions({ omissions }: SiexExport, { t }: Words): string[] {
  return [...groupBy(omissions, (omission) => omission)].map(([omission, { length }]) =>
    t(`exporting.omissions.${omission}`, { count: length }),
  );
}

export function LeftOutRow({ record, lacks }: LeftOut): ReactNode {
  const words = useWords();
  const { editRow } = useOpenRow();
  const isMendable = canBeMended(lacks);
  const edit = () => editRow({ farmId: record.farmId, table: 'records', rowId: record.id });

  return (
    <Row
      {...headlineOf({ table: 'records', body: record }, words)}
      onPress={isMendable ? edit : undefined}
    >
      <Text kind="small" tone={isMendable ? 'warning' : 'neutral'}>
        {describeLacks(lacks, words)}
      </Text>
    </Row>
  );
}

function describeLacks(lacks: Lack[], { t }: Words): string {
  const list = lacks.map((lack) => t(`exporting.lacks.${lack}`)).join(', ');
  return canBeMended(lacks) ? t('exporting.needs', { list }) : list;
}
