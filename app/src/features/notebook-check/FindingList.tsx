import { countFindings } from '@notebook/domain/checks/countFindings';
import type { Finding } from '@notebook/domain/checks/findings';
import type { CampaignBook } from '@notebook/domain/notebook/campaignBook';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';

import { useMembers } from '../../components/farms/useMembers';
import { useWords } from '../../i18n/useWords';
import { useToday } from '../../services/useToday';
import type { Action } from '../../ui/Button';
import { toggled } from '../../ui/fields/options';
import { List } from '../../ui/List';
import type { CheckParts } from './checkParts';
import { destinationOf, isClearableBy, pageOf, sharedDestinationOf } from './destinations';
import { FindingRow } from './FindingRow';
import { FixAllSheet } from './FixAllSheet';
import { type Question, questionsOf } from './questions';
import { SectionButtons, SectionHeading, SiexFold } from './SectionParts';
import { type Entry, type Section, sectionsOf } from './sections';
import { useFollow } from './useFollow';

const rowsInSight = 3;
const siexFold = 'siex';

type AskedSection = Section & { questions: Question[] };

type Item =
  | { type: 'heading'; section: Section }
  | { type: 'entry'; entry: Entry }
  | { type: 'buttons'; actions: Action[] }
  | { type: 'siex' };

type Props = { book: CampaignBook; parts: CheckParts; children: ReactElement };

/** Each section shows its first few rows, so the list is as short for 500 findings as for 50. */
export function FindingList({ book, parts, children: header }: Props): ReactNode {
  const words = useWords();
  const { t } = words;
  const follow = useFollow(book);
  const { may, mayChange } = useMembers(book.farm.id);
  const visit = { book, words, today: useToday(), maySign: may('sign') };
  const mayClear = (entry: Entry) => isClearableBy(entry, book, { may, mayChange });
  const [unfolded, setUnfolded] = useState<string[]>([]);
  const [askedKey, setAskedKey] = useState<string | null>(null);
  const inSight = useMemo(() => askedSectionsOf(parts.inSight, book, ''), [parts, book]);
  const siexOnly = useMemo(() => askedSectionsOf(parts.siexOnly, book, siexFold), [parts, book]);
  const asked = [...inSight, ...siexOnly].find(({ key }) => key === askedKey);
  const toggle = (key: string) => setUnfolded(toggled(unfolded, key));

  function fixAllOf(section: AskedSection): Action[] {
    if (!section.entries.every(mayClear)) return [];
    const shared = sharedDestinationOf(section, visit);
    if (book.campaign.status === 'closed' || (!shared && section.questions.length === 0)) return [];
    const onPress = () => (shared ? follow(shared) : setAskedKey(section.key));
    return [{ icon: 'check-all', label: t('checks.fixAll'), onPress }];
  }

  function itemsOf(section: AskedSection): Item[] {
    const { key, entries } = section;
    const shown = unfolded.includes(key) ? entries : entries.slice(0, rowsInSight);
    const showAll = {
      label: t('checks.showAll', { total: entries.length }),
      onPress: () => toggle(key),
    };
    const actions = [...(shown.length < entries.length ? [showAll] : []), ...fixAllOf(section)];
    return [
      { type: 'heading', section },
      ...shown.map((entry): Item => ({ type: 'entry', entry })),
      ...(actions.length > 0 ? [{ type: 'buttons', actions } as const] : []),
    ];
  }

  const items: Item[] = [
    ...inSight.flatMap(itemsOf),
    ...(siexOnly.length > 0 ? [{ type: 'siex' } as const] : []),
    ...(unfolded.includes(siexFold) ? siexOnly.flatMap(itemsOf) : []),
  ];

  function renderItem({ item }: { item: Item }) {
    switch (item.type) {
      case 'heading':
        return <SectionHeading section={item.section} />;
      case 'buttons':
        return <SectionButtons actions={item.actions} />;
      case 'entry':
        return (
          <FindingRow
            entry={item.entry}
            plots={book.plots}
            onPress={() =>
              follow(
                mayClear(item.entry)
                  ? destinationOf(item.entry, visit)
                  : pageOf(item.entry.subject, book),
              )
            }
          />
        );
      case 'siex':
        return (
          <SiexFold
            count={countFindings(parts.siexOnly, book.records).gapCount}
            isOpen={unfolded.includes(siexFold)}
            onPress={() => toggle(siexFold)}
          />
        );
    }
  }

  return (
    <>
      <List
        data={items}
        getItemType={({ type }) => type}
        renderItem={renderItem}
        ListHeaderComponent={header}
      />
      {asked && (
        <FixAllSheet book={book} questions={asked.questions} onClose={() => setAskedKey(null)} />
      )}
    </>
  );
}

function askedSectionsOf(findings: Finding[], book: CampaignBook, part: string): AskedSection[] {
  return sectionsOf(findings, book).map((section) => ({
    ...section,
    key: `${part} ${section.key}`,
    questions: questionsOf(section),
  }));
}
