import { type DeletedFarmList, deletedFarmListShape } from '@notebook/domain/api/deletedFarms';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '../../api/signedIn';

export function useDeletedFarms(): UseQueryResult<DeletedFarmList> {
  const api = useApi();
  return useQuery({
    queryKey: ['deleted-farms'],
    queryFn: () => api.json({ method: 'GET', path: '/deleted-farms' }, deletedFarmListShape),
  });
}
