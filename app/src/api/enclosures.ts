import {
  detailsReplyShape,
  type Enclosure,
  type EnclosureDetails,
  enclosuresReplyShape,
  type EnclosuresRequest,
} from '@notebook/domain/api/map';

import type { Api } from './client';

export async function findEnclosures(api: Api, body: EnclosuresRequest): Promise<Enclosure[]> {
  const call = { method: 'POST', path: '/map/enclosures', body } as const;
  return (await api.json(call, enclosuresReplyShape)).enclosures;
}

export async function findDetails(api: Api, references: string[]): Promise<EnclosureDetails[]> {
  const call = { method: 'POST', path: '/map/enclosure-details', body: { references } } as const;
  return (await api.json(call, detailsReplyShape)).details;
}
