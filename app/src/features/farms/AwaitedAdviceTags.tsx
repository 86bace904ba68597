import type { Recommendation } from '@notebook/domain/recommendations/recommendation';
import type { ReactNode } from 'react';

import { describeWindow, nameProducts } from '../../describe/adviceWords';
import { joinParts } from '../../describe/recordWords';
import { useWords } from '../../i18n/useWords';
import { useToday } from '../../services/useToday';
import { Tag } from '../../ui/Tag';

/** The open recommendation that ends next, or else the last to have ended, and how many there are. */
export function AwaitedAdviceTags({ open }: { open: Recommendation[] }): ReactNode {
  const words = useWords();
  const { t, format } = words;
  const today = useToday();
  const next = open.find(({ until }) => until >= today);
  const shown = next ?? open.at(-1);
  if (shown === undefined) return null;

  const when = next
    ? t('followUp.applyBetween', { days: describeWindow(next, words) })
    : t('recommendations.overdue', { day: format.dayAndMonth(shown.until) });
  return (
    <>
      <Tag
        tone={next ? 'warning' : 'error'}
        icon={next ? 'clock-outline' : 'clock-alert-outline'}
        label={joinParts(nameProducts(shown), when)}
      />
      {open.length > 1 && (
        <Tag
          icon="clipboard-text-outline"
          label={t('home.recommendations', { total: open.length })}
        />
      )}
    </>
  );
}
