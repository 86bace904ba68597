import type { Use } from '@notebook/domain/stock/uses';
import type { ReactNode } from 'react';

import { ShortfallNotes } from '../components/store/ShortfallNotes';
import { savedPartsOf } from './mixFacts';
import type { Assistant } from './useAssistant';

export function StoreNotes({ assistant, uses }: { assistant: Assistant; uses: Use[] }): ReactNode {
  const { stock, values, purpose } = assistant;
  const job = { date: values.date, saved: savedPartsOf(purpose) };
  return <ShortfallNotes stock={stock} uses={uses} job={job} />;
}
