import { encode } from 'jpeg-js';

import { createDistrictMap } from '../../dev/district/districtMap';

export const plainPicture = encode({ width: 8, height: 8, data: Buffer.alloc(256, 128) }).data;

/** The invented district. Drawing its pictures would slow the tests, so each is the same. */
export function createTestMap(clock) {
  return { ...createDistrictMap(clock), picture: async () => plainPicture };
}
