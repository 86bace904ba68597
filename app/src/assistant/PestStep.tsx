import { readProduct, readUses } from '@notebook/catalogue/readCatalogue';
import { countWordingOf } from '@notebook/domain/catalogue/countWording';
import type { AuthorisedUse } from '@notebook/domain/catalogue/release';
import { usesOf } from '@notebook/domain/records/lineTargets';
import { matchesSearch } from '@notebook/domain/values/text';
import isEqual from 'fast-deep-equal';
import { type ReactNode, useState } from 'react';

import { useCatalogue } from '../catalogue/useCatalogue';
import { IntervalTags } from '../components/treatments/IntervalTags';
import { doseRangeText } from '../describe/limitWords';
import { joinParts } from '../describe/recordWords';
import { useWords } from '../i18n/useWords';
import { Button } from '../ui/Button';
import { mostWithoutSearch } from '../ui/fields/OptionSheet';
import { SearchField } from '../ui/fields/SearchField';
import { Column } from '../ui/layout';
import { List } from '../ui/List';
import { Row } from '../ui/Row';
import { EmptyState } from '../ui/states';
import { Text } from '../ui/Text';
import { lineOfUses, usesAgainst } from './lineChoices';
import { plusUse, withChosenUses } from './lineDraft';
import type { PestQuestion } from './steps';
import { StepScreen } from './StepScreen';
import type { Assistant } from './useAssistant';

type Props = { assistant: Assistant; step: PestQuestion & { line: number } };

/** One pest takes one tap. For several, the rows become tick boxes. */
export function PestStep({ assistant, step }: Props): ReactNode {
  const { t } = useWords();
  const { values, growing, move } = assistant;
  const { regNo, pests = [] } = step;
  const catalogue = useCatalogue();
  const [search, setSearch] = useState('');

  const changed = step.isChange ? values.lines[step.line] : undefined;
  const held = changed ? usesOf(changed) : [];
  const listed = catalogue ? usesAgainst(pests, readUses(catalogue.db, regNo, growing)) : [];
  const uses = [...held, ...listed.filter((use) => !held.some((copy) => readsAlike(copy, use)))];
  const hasTwin = (use: AuthorisedUse) =>
    uses.some((other) => other !== use && other.pest === use.pest);

  const [isTicking, setTicking] = useState(changed !== undefined || pests.length > 1);
  const [ticked, setTicked] = useState(
    changed ? held : uses.filter((use) => pests.includes(use.pest) && !hasTwin(use)),
  );
  const isTicked = (use: AuthorisedUse) => ticked.some((other) => isEqual(other, use));
  const product =
    step.productName ?? (catalogue && readProduct(catalogue.db, regNo))?.name ?? regNo;

  function toggle(use: AuthorisedUse): void {
    setTicked(
      isTicked(use) ? ticked.filter(({ pest }) => pest !== use.pest) : plusUse(ticked, use),
    );
  }

  function choose(chosen: AuthorisedUse[]): void {
    if (changed)
      return move({
        type: 'restate-line',
        line: step.line,
        draft: withChosenUses(changed, chosen),
      });
    const draft = catalogue && lineOfUses(catalogue, step, chosen);
    if (draft) move({ type: 'choose-line', draft });
  }

  const next = (
    <Button
      kind="main"
      label={t('common.next')}
      disabled={ticked.length === 0}
      onPress={() => choose(ticked)}
    />
  );

  return (
    <StepScreen assistant={assistant} scrolls={false} footer={isTicking ? next : undefined}>
      <List
        data={uses.filter(({ pest }) => matchesSearch(pest, search))}
        renderItem={({ item }) => (
          <UseRow
            use={item}
            showsConditions={hasTwin(item)}
            checked={isTicking ? isTicked(item) : undefined}
            onPress={() => (isTicking ? toggle(item) : choose([item]))}
          />
        )}
        ListEmptyComponent={<EmptyState icon="magnify" title={t('common.nothingFound')} />}
        ListHeaderComponent={
          <Column padded gap="medium">
            <Text kind="title">{t('assistant.pestQuestion', { product })}</Text>
            {uses.length > mostWithoutSearch && (
              <SearchField label={t('assistant.searchPests')} value={search} onChange={setSearch} />
            )}
            {!isTicking && uses.some(({ pest }) => pest !== uses[0]?.pest) && (
              <Button
                icon="checkbox-multiple-marked-outline"
                label={t('lines.severalPests')}
                onPress={() => setTicking(true)}
              />
            )}
          </Column>
        }
      />
    </StepScreen>
  );
}

/** A saved line's copy stands for the catalogue's use, unless the label's words have changed since. */
function readsAlike(copy: AuthorisedUse, use: AuthorisedUse): boolean {
  return copy.pest === use.pest && copy.doseMax === use.doseMax && isEqual(copy.label, use.label);
}

type UseProps = {
  use: AuthorisedUse;
  /** Two uses against one pest can be told apart only by the label's words. */
  showsConditions: boolean;
  checked?: boolean;
  onPress(): void;
};

function UseRow({ use, showsConditions, checked, onPress }: UseProps): ReactNode {
  const words = useWords();
  const { maxApps, label } = use;
  const isYearly = countWordingOf(use).mostInYear === maxApps;
  const per = words.t(`assistant.countedPer.${isYearly ? 'year' : 'cycle'}`);
  const applications =
    maxApps === null ? '' : words.t('assistant.mostApplications', { most: maxApps, per });

  return (
    <Row
      title={use.pest}
      subtitle={joinParts(doseRangeText(use, words), applications)}
      checked={checked}
      onPress={onPress}
    >
      {showsConditions && (
        <Text kind="small">{joinParts(label.crop, label.method, label.conditions)}</Text>
      )}
      <IntervalTags {...use} />
    </Row>
  );
}
