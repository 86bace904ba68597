import { appliesTo } from '@notebook/domain/catalogue/offers';
import { nameTargets } from '@notebook/domain/records/lineTargets';
import { productUse } from '@notebook/domain/stock/uses';
import { copiedUseOf } from '@notebook/domain/treatments/copiedUse';
import { aroundOnly } from '@notebook/domain/treatments/pass';
import type { Decimal } from '@notebook/domain/values/decimal';
import type { ReactNode } from 'react';

import { FindingNotice } from '../components/treatments/FindingNotice';
import { TankLoads } from '../components/treatments/TankLoads';
import { describeProductAmount, listCrops } from '../describe/treatmentWords';
import { useWords } from '../i18n/useWords';
import { Button } from '../ui/Button';
import { Figure } from '../ui/Figure';
import { Notice } from '../ui/Notice';
import { ChosenAgainNotice } from './ChosenAgainNotice';
import { coversCrop, distinctUses, hasSameUse, withCropUse } from './cropLines';
import { CropUses } from './CropUses';
import { DoseFields, SafetyIntervalField } from './DoseFields';
import { tankIn } from './feedDraft';
import { finishLine } from './finishMix';
import { undercutIntervalOf } from './knownProduct';
import { LabelFacts } from './LabelFacts';
import type { LineDraft } from './lineDraft';
import { asksForSpray, doseErrorsOf, intervalErrorOf, isDoseOutOfRange } from './lineErrors';
import { LineHeading } from './LineHeading';
import { isForMany } from './mixFacts';
import { SpreadFields } from './SpreadFields';
import { StepScreen } from './StepScreen';
import { StoreNotes } from './StoreNotes';
import type { Assistant } from './useAssistant';
import { useRefusals } from './useRefusals';
import { WantedLineFields, WantedPestCodes } from './WantedLineFields';
import { actionsOf, cropLackingPest, waysOnFor } from './waysOn';

type Props = { assistant: Assistant; line: LineDraft; tankCapacityL: Decimal | null };

export function DoseStep({ assistant, line, tankCapacityL }: Props): ReactNode {
  const words = useWords();
  const { t } = words;
  const { values, spread, purpose, move } = assistant;

  const blocks = assistant.blocksOfUse(line);
  const allErrors = doseErrorsOf(line, assistant, words);
  const { refusals, next } = useRefusals(assistant.step, allErrors, () => move({ type: 'next' }));
  const finished = finishLine(line, spread);
  const tank = tankIn(assistant);
  const cropLines = assistant.cropLinesOf(line);
  const cropUses = cropLines.flatMap((own) => copiedUseOf(own.line) ?? []);
  // More digits cannot mend a dose that is too high, so that is said at once.
  const isTooHigh = cropUses.some(({ doseMax }) => Number(line.doseValue) > (doseMax ?? Infinity));
  const errors =
    refusals > 0 ? allErrors : { doseValue: isTooHigh ? allErrors.doseValue : undefined };
  const update = (changes: Partial<LineDraft>) =>
    move({ type: 'change-line', draft: { ...line, ...changes } });
  const versions = distinctUses(cropLines).map(({ line: own, crops, plotIds }, _, all) => ({
    line: own,
    crops: all.length > 1 ? crops : [],
    around: aroundOnly(assistant.around, plotIds),
    update: (changes: Partial<LineDraft>) =>
      update(hasSameUse(own, line) ? changes : withCropUse(line, crops, { ...own, ...changes })),
  }));

  const ways = actionsOf(waysOnFor(values.lines.indexOf(line), assistant), move, words);
  const isOffLabel =
    Boolean(errors.doseValue) && cropLines.some((own) => isDoseOutOfRange(own.line));
  const [main, ...otherWays] =
    blocks.length > 0 ? ways : [{ label: t('common.next'), onPress: next }];

  return (
    <StepScreen
      assistant={assistant}
      refusals={refusals}
      footer={main && <Button kind="main" {...main} />}
    >
      <ChosenAgainNotice step={assistant.step} />
      <LineHeading assistant={assistant} line={line} />
      <UseBlocks assistant={assistant} line={line} />
      {otherWays.map((way) => (
        <Button key={way.label} {...way} />
      ))}
      {blocks.length === 0 && (
        <>
          <WantedLineFields line={line} update={update} />
          {versions.map((version, place) => (
            <WantedPestCodes key={place} {...version} />
          ))}
          <DoseFields line={line} errors={errors} update={update} cropUses={cropUses} />
          {isOffLabel && ways.map((way) => <Button key={way.label} {...way} />)}
          <Figure
            label={t(isForMany(purpose) ? 'assistant.totalPerHectare' : 'treatments.total')}
            value={
              finished
                ? describeProductAmount(finished.totalProduct, finished.totalMeasure, words)
                : ''
            }
          />
          {finished && <StoreNotes assistant={assistant} uses={[productUse(finished)]} />}
          <CropUses assistant={assistant} line={line} />
          <SpreadFields assistant={assistant} errors={errors} asksForSpray={asksForSpray(line)} />
          {versions.map((version, place) => (
            <SafetyIntervalField
              key={place}
              {...version}
              undercutDays={undercutIntervalOf(version.line, assistant)}
              errors={
                refusals > 0 ? { safetyDays: intervalErrorOf(version.line, assistant, words) } : {}
              }
            />
          ))}
          {tank && <TankLoads mix={tank} capacityL={tankCapacityL} />}
        </>
      )}
      {versions.map((version, place) => (
        <LabelFacts key={place} {...version} showsProduct={place === versions.length - 1} />
      ))}
      <Button
        kind="plain"
        danger
        label={t('assistant.removeProduct')}
        onPress={() => move({ type: 'remove-line' })}
      />
    </StepScreen>
  );
}

/** In a pass, a crop whose label has other pests or another unit is not one that may not have the product. */
function UseBlocks({ assistant, line }: Pick<Props, 'assistant' | 'line'>): ReactNode {
  const words = useWords();
  const { t } = words;
  const uses = assistant.products.find(({ regNo }) => regNo === line.regNo)?.uses ?? [];
  const asked = cropLackingPest(line, assistant);
  const unmatched =
    asked ??
    assistant
      .cropLinesOf(line)
      .find(
        (own) =>
          own.blocks.length > 0 &&
          !coversCrop(own.line, own.growing) &&
          uses.some((use) => appliesTo(use, own.growing)),
      );
  if (unmatched === undefined || assistant.growings.length < 2)
    return assistant
      .blocksOfUse(line)
      .map((block, place) => <FindingNotice key={place} tone="error" finding={block} />);

  const crop = listCrops([unmatched.growing.crop], words);
  return asked ? (
    <Notice
      tone="warning"
      title={t('passes.otherPest', { crop })}
      text={t('passes.otherPestText', { pest: nameTargets(asked.line) })}
    />
  ) : (
    <Notice
      tone="error"
      title={t('passes.noSharedDose')}
      text={t('passes.otherUnitText', { crop })}
    />
  );
}
