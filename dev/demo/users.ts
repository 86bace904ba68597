import type { Profile, User } from '@notebook/domain/api/account';

import { userIdOf } from '../../server/src/database/queries/users';
import { demoAccounts } from '../demoAccounts';

function user(email: string, displayName: string, taxId: string): User & Profile {
  const profile = { role: 'farmer', language: 'es', ropoNumber: '' } as const;
  return { ...profile, id: userIdOf(email), email, displayName, taxId };
}

export const demoFarmer = user(demoAccounts.farmer, 'Agricultor de ejemplo', '12345678Z');

export const demoAdvisor: User & Profile = {
  ...user(demoAccounts.advisor, 'Asesora de ejemplo', '00000001R'),
  role: 'advisor',
  ropoNumber: '010000001AS',
};

export const wineGrower = user('viticultora@example.com', 'Viticultora de ejemplo', '00000002W');
export const tomatoGrower = user('horticultor@example.com', 'Horticultor de ejemplo', '00000003A');

export const demoUsers = [demoFarmer, demoAdvisor, wineGrower, tomatoGrower];
