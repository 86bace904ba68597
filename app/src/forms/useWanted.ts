import { useRoute } from '@react-navigation/native';

import type { WantedField, Wanting } from '../routes';

/** The fields that this screen was opened for. */
export function useWanted(): WantedField[] {
  const { wanted = [] }: Wanting = useRoute().params ?? {};
  return wanted;
}
