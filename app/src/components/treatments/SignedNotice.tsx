import type { Signer } from '@notebook/domain/recommendations/signature';
import type { ReactNode } from 'react';

import { useWords } from '../../i18n/useWords';
import { Notice } from '../../ui/Notice';

export function SignedNotice({ signer }: { signer: Signer }): ReactNode {
  const { t, format } = useWords();
  const { name, ropoNumber, signedOn, byOwner } = signer;
  const details = { name, ropoNumber, day: format.day(signedOn) };

  return (
    <Notice
      tone={byOwner ? 'neutral' : 'good'}
      icon="draw-pen"
      title={t(byOwner ? 'treatments.signedByOwner' : 'treatments.signedBy', details)}
      text={t(byOwner ? 'treatments.signedAs' : 'treatments.signedOn', details)}
    />
  );
}
