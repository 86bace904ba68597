import type { Recommendation } from '@notebook/domain/recommendations/recommendation';
import { longTextShape } from '@notebook/domain/values/text';
import { type } from 'arktype';
import { type ReactNode, useState } from 'react';

import { useLocalData } from '../../database/localData';
import { updateRow } from '../../database/saveRow';
import { SheetForm } from '../../forms/SheetForm';
import { useSaveOnce } from '../../forms/useSaveOnce';
import { useWords } from '../../i18n/useWords';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/fields/TextField';
import { Sheet } from '../../ui/Sheet';

const declineShape = type({ declinedBecause: longTextShape });

type Props = { recommendation: Recommendation };

export function DeclineButton({ recommendation }: Props): ReactNode {
  const { t } = useWords();
  const local = useLocalData();
  const [isOpen, setOpen] = useState(false);
  const label = t('recommendations.decline');

  return (
    <>
      <Button label={label} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <SheetForm
            initial={{ declinedBecause: '' }}
            shape={declineShape}
            submitLabel={label}
            onValid={(answer) =>
              updateRow(local, 'recommendations', recommendation, { ...answer, state: 'declined' })
            }
          >
            {(form) => (
              <TextField
                multiline
                label={t('recommendations.declinedBecause')}
                {...form.field('declinedBecause')}
              />
            )}
          </SheetForm>
        </Sheet>
      )}
    </>
  );
}

export function UndoDeclineButton({ recommendation }: Props): ReactNode {
  const { t } = useWords();
  const local = useLocalData();
  const saveOnce = useSaveOnce();

  function undo(): boolean {
    updateRow(local, 'recommendations', recommendation, { state: 'open', declinedBecause: '' });
    return true;
  }

  return <Button icon="undo" label={t('followUp.undoDecline')} onPress={() => saveOnce(undo)} />;
}
