import { type SignerDetails, signerFrom } from '@notebook/domain/recommendations/signing';

import { useUser } from '../../api/signedIn';
import { useToday } from '../../services/useToday';

/** This user as a signer today. Null until their profile has what a signature needs. */
export function useSigner(): SignerDetails | null {
  return signerFrom(useUser(), useToday());
}
