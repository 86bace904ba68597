import { type PlannedClient, savesClient } from '@notebook/domain/client-lists/planClient';
import { shorten } from '@notebook/domain/values/text';
import type { ReactNode } from 'react';

import { describeSavings } from '../../../describe/clientListWords';
import { joinParts } from '../../../describe/recordWords';
import { useWords } from '../../../i18n/useWords';
import { Column } from '../../../ui/layout';
import { Notice } from '../../../ui/Notice';
import { openQuestionsOf } from './clientItems';
import type { ClientReview } from './useClientReview';

type Props = { review: ClientReview; plans: PlannedClient[] };

const mostOfRowNumbers = 40;

export function ClientSummary({ review: { split, notices }, plans }: Props): ReactNode {
  const words = useWords();
  const { t } = words;
  const countOf = (...states: PlannedClient['state'][]) =>
    plans.filter(({ ticked, state }) => ticked && states.includes(state)).length;
  const say = (key: 'fresh' | 'changed' | 'unchanged' | 'waiting' | 'questions', count: number) =>
    count > 0 ? t(`clientImport.${key}`, { count }) : '';

  const questionCount = new Set(Object.values(openQuestionsOf(split, plans)).flat()).size;
  const title = joinParts(say('fresh', countOf('new')), say('changed', countOf('changed')));
  const lines = [
    describeSavings(plans.filter(savesClient), words),
    say('unchanged', countOf('unchanged', 'locked')),
    say('waiting', countOf('waiting')),
    say('questions', questionCount),
  ].filter(Boolean);
  const leftOut = split.strays.map(({ sheet, rows }) => {
    const numbers = shorten(rows.join(', '), mostOfRowNumbers);
    return joinParts(sheet, t('clientImport.strays', { count: rows.length, rows: numbers }));
  });
  const warnings = [...notices, ...(plans.length > 0 ? leftOut : [])];

  return (
    <Column padded gap="medium">
      {plans.length === 0 ? (
        <Notice
          tone="warning"
          title={t('clientImport.noClients')}
          text={t(
            split.strays.length > 1 ? 'clientImport.sheetEach' : 'clientImport.noClientsText',
          )}
        />
      ) : (
        <Notice
          tone={questionCount + countOf('waiting') > 0 ? 'warning' : 'good'}
          title={title || t('clientImport.nothingNew')}
          text={lines.join('\n') || t('plotImport.nothingSaved')}
        />
      )}
      {warnings.length > 0 && <Notice tone="warning" text={warnings.join('\n')} />}
    </Column>
  );
}
