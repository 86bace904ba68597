import { doseUnits } from '@notebook/domain/catalogue/doseUnit';
import type { AuthorisedUse, SafetyDays } from '@notebook/domain/catalogue/release';
import { copiedUseOf } from '@notebook/domain/treatments/copiedUse';
import { doseOnEveryCrop } from '@notebook/domain/treatments/pass';
import { type ReactNode, useState } from 'react';

import { MeasureField } from '../components/treatments/MeasureField';
import { doseRangeText, doseUnitText, safetyText } from '../describe/limitWords';
import { joinParts } from '../describe/recordWords';
import { listCrops } from '../describe/treatmentWords';
import { useWanted } from '../forms/useWanted';
import { bindFields } from '../forms/values';
import { useWords } from '../i18n/useWords';
import { Chip } from '../ui/Chip';
import { CountField } from '../ui/fields/CountField';
import { NumberField } from '../ui/fields/NumberField';
import { optionsOf } from '../ui/fields/options';
import { SelectField } from '../ui/fields/SelectField';
import { Column, Wrap } from '../ui/layout';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { type LineDraft, quantityUnitOf } from './lineDraft';
import type { DoseErrors } from './lineErrors';

type Props = { line: LineDraft; errors: DoseErrors; update(changes: Partial<LineDraft>): void };

/** The dose, and whatever of its unit the register leaves unsaid. */
export function DoseFields({
  line,
  errors,
  update,
  cropUses,
}: Props & { cropUses: AuthorisedUse[] }): ReactNode {
  const words = useWords();
  const { t } = words;
  const { field } = bindFields(line, update, errors);
  const copied = copiedUseOf(line);
  const [asksForMeasure] = useState(copied === null || line.totalMeasure === null);
  const isAnyWanted = useWanted().length > 0;
  const quantityUnit = quantityUnitOf(line);

  return (
    <>
      {!copied?.unit && (
        <SelectField
          label={t('assistant.doseUnit')}
          options={optionsOf(doseUnits, (unit) => doseUnitText(unit, words))}
          {...field('doseUnit')}
        />
      )}
      <NumberField
        autoFocus={!isAnyWanted}
        label={t('treatments.dose')}
        unit={line.doseUnit ? doseUnitText(line.doseUnit, words) : undefined}
        {...field('doseValue')}
      />
      {cropUses.length > 1 ? (
        <DoseOnEveryCrop uses={cropUses} />
      ) : (
        copied && <AllowedDose use={copied} />
      )}
      {quantityUnit && (
        <NumberField
          label={t('occasional.amountTreated')}
          unit={quantityUnit}
          {...field('quantity')}
        />
      )}
      {line.doseUnit === '%' && asksForMeasure && <MeasureField {...field('totalMeasure')} />}
    </>
  );
}

const hasKnownDose = (use: AuthorisedUse) =>
  use.unit !== null && (use.doseMin ?? use.doseMax) !== null;

function DoseOnEveryCrop({ uses }: { uses: AuthorisedUse[] }): ReactNode {
  const words = useWords();
  const { t } = words;
  const range = doseOnEveryCrop(uses);
  const unknown = uses.find((use) => !hasKnownDose(use));
  if (range === null)
    return (
      <Notice tone="error" title={t('passes.noSharedDose')} text={t('passes.noSharedDoseText')} />
    );
  if (unknown) return <AllowedDose use={unknown} />;

  return (
    <Text kind="strong" tone="good">
      {t('passes.allowedOnAll', { range: doseRangeText(range, words) })}
    </Text>
  );
}

function AllowedDose({ use }: { use: AuthorisedUse }): ReactNode {
  const words = useWords();
  if (!hasKnownDose(use))
    return (
      <Notice
        tone="warning"
        title={words.t('assistant.doseUnknown')}
        text={use.label.dose || use.label.conditions}
      />
    );

  const lowest = { doseMin: use.lowestDose, doseMax: use.lowestDose, unit: use.unit };
  return (
    <Column gap="tiny">
      <Text kind="strong" tone="good">
        {words.t('assistant.allowed', { range: doseRangeText(use, words) })}
      </Text>
      {use.lowestDose !== null && (
        <Text kind="small" tone="neutral">
          {words.t('labelLimits.lowerDose', { dose: doseRangeText(lowest, words) })}
        </Text>
      )}
    </Column>
  );
}

type IntervalProps = Props & {
  /** The catalogue's interval, where the answer is shorter. */
  undercutDays: number | null;
  /** Those that it is for, where the crops of a pass differ. */
  crops: string[];
};

/** Asked only where the register gives none that can be used. */
export function SafetyIntervalField({
  line,
  errors,
  update,
  undercutDays,
  crops,
}: IntervalProps): ReactNode {
  const words = useWords();
  const { t } = words;
  const copied = copiedUseOf(line);
  if (copied !== null && copied.safetyDays !== null) return null;

  const labelWords = copied?.label.safetyInterval;
  const hint = labelWords
    ? t('records.labelSays', { words: labelWords })
    : t('assistant.intervalUnknown');
  const answer = (safetyDays: SafetyDays, labelGivesNoInterval = false) =>
    update({ safetyDays, labelGivesNoInterval, keepsShorterThan: undefined });
  const interval = safetyText(undercutDays, words);

  return (
    <Column gap="small">
      <CountField
        label={joinParts(t('treatments.safetyInterval'), listCrops(crops, words))}
        unit={t('assistant.days')}
        hint={copied ? hint : undefined}
        error={errors.safetyDays}
        value={typeof line.safetyDays === 'number' ? line.safetyDays : null}
        onChange={(days) => answer(days)}
      />
      <Wrap>
        <Chip
          role="radio"
          label={t('catalogue.notApplicable')}
          selected={line.safetyDays === 'not-applicable'}
          onPress={() => answer('not-applicable')}
        />
        <Chip
          role="radio"
          label={t('assistant.labelGivesNone')}
          selected={line.labelGivesNoInterval}
          onPress={() => answer(null, true)}
        />
      </Wrap>
      {copied === null && undercutDays !== null && (
        <Notice
          tone="warning"
          text={t('lines.knownInterval', { interval })}
          actions={[
            { label: t('lines.useInterval', { interval }), onPress: () => answer(undercutDays) },
            {
              label: t('lines.keepInterval'),
              onPress: () => update({ keepsShorterThan: undercutDays }),
            },
          ]}
        />
      )}
    </Column>
  );
}
