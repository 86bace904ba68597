import type { Signer } from '@notebook/domain/recommendations/signature';
import type { ReactNode } from 'react';

import { useWords } from '../../i18n/useWords';
import { Notice } from '../../ui/Notice';

export function SignedNotice({ signer }: { signer: Signer }): ReactNode {
  const { t, format } = useWords();
  const { name, ropoNumber, signedOn } = signer;

  return (
    <Notice
      tone="good"
      icon="draw-pen"
      title={t('treatments.signedBy', { name })}
      text={t('treatments.signedOn', { ropoNumber, day: format.day(signedOn) })}
    />
  );
}
