import { groupBy } from '@notebook/domain/values/groupBy';

import { joinNames } from '../../describe/recordWords';
import type { Warning } from '../../forms/useWarnings';
import type { Words } from '../../i18n/useWords';

export type ClientProblems = { name: string; problems: Warning[] };

/** More would push the problem itself out of sight. Each client's row shows its own. */
const mostNames = 3;

/** Each problem once, with who has it. Its details are given where they are the same for all. */
export function listProblems(clients: ClientProblems[], { t }: Words): string {
  const all = clients.flatMap(({ name, problems }) =>
    problems.map((problem) => ({ ...problem, name })),
  );

  return [...groupBy(all, ({ title }) => title)]
    .map(([title, same]) => {
      const names = [...new Set(same.map(({ name }) => name))];
      const shown = joinNames(names.slice(0, mostNames));
      const more = names.length - mostNames;
      const texts = [...new Set(same.map(({ text }) => text))];
      const who = more > 0 ? t('farms.andMore', { names: shown, more }) : shown;
      return [`${who}: ${title}`, texts.length === 1 && texts[0]].filter(Boolean).join('\n');
    })
    .join('\n\n');
}
