import type { Expiry } from '@notebook/domain/checks/expiries';
import { useNavigation } from '@react-navigation/native';

import { describeExpiry } from '../../describe/describeExpiry';
import { useWords } from '../../i18n/useWords';

/** Opens the form on the field where the new card or inspection goes. */
export function useRenewal(): (expiry: Expiry) => void {
  const words = useWords();
  const { navigate } = useNavigation();

  return (expiry) => {
    const { kind, farmId, rowId } = expiry;
    const note = describeExpiry(expiry, words);
    if (kind === 'card')
      navigate('PersonForm', { farmId, personId: rowId, wanted: [{ name: 'cards', note }] });
    else navigate('MachineForm', { farmId, machineId: rowId, wanted: [{ name: 'dates', note }] });
  };
}
