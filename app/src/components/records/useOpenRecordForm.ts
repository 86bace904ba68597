import { kindOfJob } from '@notebook/domain/records/job';
import type { RecordType } from '@notebook/domain/records/record';
import { useNavigation } from '@react-navigation/native';

import { useLocalData } from '../../database/localData';
import { readJob } from '../../database/queries/jobs';
import type { RecordFormParameters } from '../../routes';
import { jobKinds } from './jobKinds';

/** A job opens its kind's form, a treatment the assistant, and every other type its own form. */
export function useOpenRecordForm(): (type: RecordType, parameters: RecordFormParameters) => void {
  const { navigate } = useNavigation();
  const { db } = useLocalData();

  return (ownType, parameters) => {
    const kind = kindOfJob(readJob(db, parameters.recordId ?? parameters.repeatOf));
    const type = kind === null ? ownType : jobKinds[kind].form;

    if (type === 'treatment') navigate('Treatment', parameters);
    else navigate('RecordForm', { ...parameters, type });
  };
}
