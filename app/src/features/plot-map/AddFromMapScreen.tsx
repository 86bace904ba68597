import { sum } from '@notebook/domain/values/decimal';
import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useFarmQuery, useRow } from '../../database/useLiveQuery';
import { useDraft } from '../../forms/useDraft';
import { useWords } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import { useToday } from '../../services/useToday';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { FieldFinder } from './FieldFinder';
import { readFarmLand } from './fieldShapes';
import { Review } from './Review';
import { noTicks, type Ticks } from './ticks';
import { useTicking } from './useTicking';
import { WaitingTaps } from './WaitingTaps';

const waysBack = ['GO_BACK', 'POP'];

export function AddFromMapScreen({ route, navigation }: ScreenPropsOf<'AddFromMap'>): ReactNode {
  const { farmId } = route.params;
  const { t, format } = useWords();
  const land = useFarmQuery(readFarmLand, farmId, useToday());
  const draft = useDraft<Ticks>({
    title: t('plotMap.title'),
    farmId,
    subject: { table: 'plots', part: 'map' },
    initial: noTicks(useRow('farms', farmId)?.schemes.includes('organic') ?? false),
    position: ['step'],
  });
  const ticking = useTicking(draft, land);
  const { step, taps, fields } = draft.values;

  usePreventRemove(step === 'review', ({ data: { action } }) => {
    if (waysBack.includes(action.type) && !draft.isFinished()) draft.update({ step: 'map' });
    else navigation.dispatch(action);
  });

  if (step === 'review') return <Review {...route.params} draft={draft} ticking={ticking} />;

  const ticked = fields.map(({ enclosure }) => enclosure);
  const area = format.rounded(sum(ticked.map(({ areaHa }) => areaHa)), 'ha');
  const tally =
    ticked.length > 0 ? t('plotMap.ticked', { count: ticked.length, area }) : t('plotMap.tapYours');

  return (
    <FieldFinder
      title={t('plotMap.title')}
      farmId={farmId}
      land={land}
      ticked={ticked}
      waiting={taps}
      onTap={ticking.onTap}
      footer={
        <>
          <WaitingTaps draft={draft} places={ticking.places} />
          {ticking.places.failure === null && (
            <Text kind="strong" aria-live="polite">
              {taps.length > 0 ? t('plotMap.asking') : tally}
            </Text>
          )}
          <Button
            kind="main"
            label={t('plotMap.review')}
            disabled={ticked.length === 0}
            onPress={() => draft.update({ step: 'review' })}
          />
        </>
      }
    />
  );
}
