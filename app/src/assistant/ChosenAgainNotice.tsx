import type { ReactNode } from 'react';

import { useWords } from '../i18n/useWords';
import { Notice } from '../ui/Notice';
import type { Step } from './steps';

export function ChosenAgainNotice({ step }: { step: Step }): ReactNode {
  const { t } = useWords();
  const product = 'chosenAgainAs' in step && step.chosenAgainAs;
  if (!product) return null;

  const title = t('lines.chosenAgain', { product });
  const pests = step.pestsLeftOut?.join('; ');
  if (pests) return <Notice tone="warning" title={title} text={t('lines.leftOut', { pests })} />;
  return <Notice title={title} text={t('lines.chosenAgainText')} />;
}
