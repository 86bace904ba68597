import type { RecordType } from '@notebook/domain/records/record';
import { useNavigation } from '@react-navigation/native';

import type { RecordFormParameters } from '../../routes';

/** A treatment opens the assistant, and every other type its form. */
export function useOpenRecordForm(): (type: RecordType, parameters: RecordFormParameters) => void {
  const { navigate } = useNavigation();

  return (type, parameters) => {
    if (type === 'treatment') navigate('Treatment', parameters);
    else navigate('RecordForm', { ...parameters, type });
  };
}
