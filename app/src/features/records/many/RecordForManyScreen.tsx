import type { ReactNode } from 'react';

import { useWords } from '../../../i18n/useWords';
import type { ScreenPropsOf } from '../../../routes';
import { RowGroup } from '../../../ui/Card';
import { recordLooks } from '../../../ui/recordLooks';
import { Row } from '../../../ui/Row';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';

const jobs = [
  { type: 'treatment', route: 'TreatmentForMany' },
  { type: 'fertiliser', route: 'FertiliserForMany' },
  { type: 'work', route: 'WorkForMany' },
] as const;

export function RecordForManyScreen({ navigation }: ScreenPropsOf<'RecordForMany'>): ReactNode {
  const { t } = useWords();

  return (
    <Screen title={t('forMany.title')}>
      <Text>{t('forMany.introduction')}</Text>
      <RowGroup>
        {jobs.map(({ type, route }) => (
          <Row
            key={type}
            {...recordLooks[type]}
            title={t(`terms.recordTypes.${type}`)}
            onPress={() => navigation.replace(route)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
