import type { ComponentProps } from 'react';

import type { Outcome } from '../../database/queries/sentAdvice';
import type { Tag } from '../../ui/Tag';

export const outcomeLooks: Record<Outcome, Omit<ComponentProps<typeof Tag>, 'label'>> = {
  declined: { tone: 'error', icon: 'close' },
  unreached: { tone: 'warning', icon: 'cellphone-off' },
  unsent: { icon: 'cloud-upload-outline' },
  waiting: { icon: 'clock-outline' },
  applied: { tone: 'good', icon: 'check' },
  withdrawn: { icon: 'undo' },
};
