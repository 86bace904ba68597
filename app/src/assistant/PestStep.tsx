import { readWholeProduct } from '@notebook/catalogue/readCatalogue';
import { countWordingOf } from '@notebook/domain/catalogue/countWording';
import { appliesTo, type Growing } from '@notebook/domain/catalogue/offers';
import type { AuthorisedUse, Product } from '@notebook/domain/catalogue/release';
import { cropName } from '@notebook/domain/crops/crops';
import { usesOf } from '@notebook/domain/records/lineTargets';
import { counterpartOf } from '@notebook/domain/treatments/successor';
import { matchesSearch } from '@notebook/domain/values/text';
import isEqual from 'fast-deep-equal';
import { type ReactNode, useMemo, useState } from 'react';

import { useCatalogue } from '../catalogue/useCatalogue';
import { IntervalTags } from '../components/treatments/IntervalTags';
import { doseRangeText } from '../describe/limitWords';
import { intervalsText } from '../describe/offerWords';
import { joinParts } from '../describe/recordWords';
import { listCrops } from '../describe/treatmentWords';
import { useWords, type Words } from '../i18n/useWords';
import { Button } from '../ui/Button';
import { mostWithoutSearch } from '../ui/fields/OptionSheet';
import { SearchField } from '../ui/fields/SearchField';
import { Column } from '../ui/layout';
import { List } from '../ui/List';
import { Row } from '../ui/Row';
import { EmptyState } from '../ui/states';
import { Text } from '../ui/Text';
import { coversCrop, usesOpenTo, withCropUse } from './cropLines';
import { lineOfUses, readUsesAgainst } from './lineChoices';
import { plusUse, withChosenUses } from './lineDraft';
import type { PestQuestion } from './steps';
import { StepScreen } from './StepScreen';
import type { Assistant } from './useAssistant';

type Props = { assistant: Assistant; step: PestQuestion & { line: number } };

/** One pest takes one tap. For several, the rows become tick boxes. */
export function PestStep({ assistant, step }: Props): ReactNode {
  const { t, language } = useWords();
  const { values, growings, products, move } = assistant;
  const { regNo, pests = [], crop } = step;
  const catalogue = useCatalogue();
  const [search, setSearch] = useState('');

  const changed = step.isChange ? values.lines[step.line] : undefined;
  const own =
    changed && assistant.cropLinesOf(changed).find(({ growing }) => growing.crop === crop);
  const kept = own ? coversCrop(own.line, own.growing) && own.line : changed;
  const held = kept ? usesOf(kept) : [];
  const whole = useMemo(
    () => catalogue && readWholeProduct(catalogue.db, regNo),
    [catalogue, regNo],
  );
  const onOffer = catalogue ? readUsesAgainst(catalogue, { regNo, pests }, growings) : [];
  const listed = own ? usesOpenTo(own, products) : onOffer;
  const uses = [...held, ...listed.filter((use) => !held.some((copy) => readsAlike(copy, use)))];
  const hasTwin = (use: AuthorisedUse) =>
    uses.some((other) => other !== use && other.pest === use.pest);

  const [isTicking, setTicking] = useState(held.length > 0 || pests.length > 1);
  const [ticked, setTicked] = useState(
    changed ? held : uses.filter((use) => pests.includes(use.pest) && !hasTwin(use)),
  );
  const isTicked = (use: AuthorisedUse) => ticked.some((other) => isEqual(other, use));
  const product = step.productName ?? whole?.name ?? regNo;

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
        draft: own
          ? withCropUse(changed, [own.growing.crop], withChosenUses(own.line, chosen))
          : withChosenUses(changed, chosen),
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
          >
            {whole && !own && growings.length > 1 && (
              <OnOtherCrops use={item} product={whole} growings={growings} />
            )}
          </UseRow>
        )}
        ListEmptyComponent={<EmptyState icon="magnify" title={t('common.nothingFound')} />}
        ListHeaderComponent={
          <Column padded gap="medium">
            <Text kind="title">{t('assistant.pestQuestion', { product })}</Text>
            {own && <Text kind="strong">{cropName(own.growing.crop, language)}</Text>}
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
  children: ReactNode;
};

function UseRow({ use, showsConditions, checked, onPress, children }: UseProps): ReactNode {
  const words = useWords();
  const { label } = use;

  return (
    <Row
      title={use.pest}
      subtitle={joinParts(doseRangeText(use, words), applicationsText(use, words))}
      checked={checked}
      onPress={onPress}
    >
      {showsConditions && (
        <Text kind="small">{joinParts(label.crop, label.method, label.conditions)}</Text>
      )}
      <IntervalTags {...use} />
      {children}
    </Row>
  );
}

function applicationsText(use: AuthorisedUse, { t }: Words): string {
  const { maxApps } = use;
  const isYearly = countWordingOf(use).mostInYear === maxApps;
  const per = t(`assistant.countedPer.${isYearly ? 'year' : 'cycle'}`);
  return maxApps === null ? '' : t('assistant.mostApplications', { most: maxApps, per });
}

type OtherCropsProps = { use: AuthorisedUse; product: Product; growings: Growing[] };

/** What the same pest comes to on the crops of a pass that this use is not for. */
function OnOtherCrops({ use, product, growings }: OtherCropsProps): ReactNode {
  const words = useWords();

  return growings
    .filter((growing) => !appliesTo(use, growing))
    .map((growing) => {
      const own = counterpartOf(use, product, growing);
      return (
        <Text key={growing.crop} kind="small" tone="neutral">
          {own
            ? joinParts(
                cropName(growing.crop, words.language),
                doseRangeText(own, words),
                applicationsText(own, words),
                intervalsText([own], words),
              )
            : words.t('passes.askedLater', { crops: listCrops([growing.crop], words) })}
        </Text>
      );
    });
}
