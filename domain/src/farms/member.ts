import { type } from 'arktype';

/** Someone with a part in a farm. Former advisors stay listed, so that their records keep a name. */
export const memberShape = type({
  userId: 'string',
  displayName: 'string',
  role: "'owner' | 'advisor' | 'former'",
});

export type Member = typeof memberShape.infer;
