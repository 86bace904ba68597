import { type Grazing, grazingShape } from '@notebook/domain/records/grazing';
import { addDays } from '@notebook/domain/values/day';
import { bodyOf } from '@notebook/domain/values/saved';
import { type ReactNode, useState } from 'react';

import { useIsClosed } from '../../components/farms/useIsClosed';
import { useLockingCampaign } from '../../components/farms/useLockingCampaign';
import { useLocalData } from '../../database/localData';
import { SheetForm } from '../../forms/SheetForm';
import { useAttempt } from '../../forms/useAttempt';
import { useWords } from '../../i18n/useWords';
import { useToday } from '../../services/useToday';
import { Button } from '../../ui/Button';
import { DayField } from '../../ui/fields/DayField';
import { SideBySide } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { endGrazing } from './endGrazing';

/** Records the animals' leaving, which is all that can change of a stay that a closed campaign holds. */
export function GrazingExit({ grazing }: { grazing: Grazing }): ReactNode {
  const { farmId, date, endDate } = grazing;
  const { t } = useWords();
  const local = useLocalData();
  const today = useToday();
  const attempt = useAttempt();
  const locking = useLockingCampaign('records', grazing);
  const isTodayClosed = useIsClosed(farmId, today);
  const endsInClosed = useIsClosed(farmId, addDays(endDate ?? today, 1));
  const [isAsking, setAsking] = useState(false);

  if (locking && endsInClosed)
    return <Notice icon="lock-outline" text={t('campaigns.closedRow')} />;
  // Where nothing is locked, a day of leaving is corrected with "Edit".
  if (today < date || (endDate !== null && !locking)) return null;

  return (
    <>
      {locking && (
        <Notice icon="lock-outline" text={t('closed.stayCarriesOn', { year: locking.year })} />
      )}
      {endDate === null ? (
        <SideBySide>
          <Button
            label={t('records.leftToday')}
            disabled={isTodayClosed}
            onPress={() => attempt(() => endGrazing(local, grazing, today))}
          />
          <Button label={t('records.leftEarlier')} onPress={() => setAsking(true)} />
        </SideBySide>
      ) : (
        <Button icon="gate" label={t('records.changeExit')} onPress={() => setAsking(true)} />
      )}
      {isAsking && <ExitSheet grazing={grazing} onClose={() => setAsking(false)} />}
    </>
  );
}

function ExitSheet({ grazing, onClose }: { grazing: Grazing; onClose(): void }): ReactNode {
  const { t } = useWords();
  const local = useLocalData();
  const yesterday = addDays(useToday(), -1);

  return (
    <Sheet title={t('records.endGrazing')} onClose={onClose}>
      <SheetForm
        initial={{ ...bodyOf(grazing), endDate: grazing.endDate ?? yesterday }}
        shape={grazingShape}
        submitLabel={t('common.save')}
        onValid={({ endDate }) => {
          endGrazing(local, grazing, endDate);
          onClose();
        }}
      >
        {(form) => (
          <DayField
            label={t('recordFields.endDate')}
            hint={t('recordFields.endDateHint')}
            {...form.optional('endDate')}
          />
        )}
      </SheetForm>
    </Sheet>
  );
}
