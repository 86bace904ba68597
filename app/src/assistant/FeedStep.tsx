import { needsDensity, nutrientForms } from '@notebook/domain/records/fertiliser';
import { usesOf } from '@notebook/domain/stock/uses';
import { feedInTank } from '@notebook/domain/treatments/pass';
import type { Decimal } from '@notebook/domain/values/decimal';
import type { ReactNode } from 'react';

import { changedProduct } from '../components/fertilisers/changedProduct';
import { MaterialFields } from '../components/fertilisers/MaterialFields';
import { MeasureField } from '../components/treatments/MeasureField';
import { TankLoads } from '../components/treatments/TankLoads';
import { describeProductAmount } from '../describe/treatmentWords';
import { useWanted } from '../forms/useWanted';
import { bindFields, type Fields } from '../forms/values';
import { useWords } from '../i18n/useWords';
import { Button } from '../ui/Button';
import { ChoiceField } from '../ui/fields/ChoiceField';
import { FieldFrame } from '../ui/fields/FieldFrame';
import { NumberField } from '../ui/fields/NumberField';
import { optionsOf } from '../ui/fields/options';
import { Figure } from '../ui/Figure';
import { SideBySide } from '../ui/layout';
import { MoreDetails } from '../ui/MoreDetails';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { breaksOrganicRule, type FeedDraft, feedErrorsOf, finishFeed, tankIn } from './feedDraft';
import { sprayVolumeIn } from './spread';
import { SpreadFields } from './SpreadFields';
import { StepScreen } from './StepScreen';
import { StoreNotes } from './StoreNotes';
import type { Assistant } from './useAssistant';
import { useRefusals } from './useRefusals';

type Props = { assistant: Assistant; feed: FeedDraft; tankCapacityL: Decimal | null };

const feedUnits = ['kg/ha', 'l/ha', '%'] as const;

export function FeedStep({ assistant, feed, tankCapacityL }: Props): ReactNode {
  const words = useWords();
  const { t } = words;
  const { values, spread, draft, move } = assistant;
  const isAnyWanted = useWanted().length > 0;

  const allErrors = feedErrorsOf(feed, assistant, words);
  const { refusals, next } = useRefusals(assistant.step, allErrors, () => move({ type: 'next' }));
  const errors = refusals > 0 ? allErrors : {};
  const update = (changes: Partial<FeedDraft>) =>
    draft.update({
      feeds: values.feeds.map((other) => (other === feed ? changedProduct(feed, changes) : other)),
    });
  const fields = bindFields(feed, update, errors);
  const finished = finishFeed(feed, assistant);
  const total = finished && feedInTank(finished, sprayVolumeIn(spread));
  const tank = tankIn(assistant);
  const unit = feed.isShare ? '%' : feed.doseUnit;

  function remove(): void {
    draft.update({
      feeds: values.feeds.filter((other) => other !== feed),
      trail: values.trail.slice(0, -1),
    });
  }

  return (
    <StepScreen
      assistant={assistant}
      refusals={refusals}
      footer={<Button kind="main" label={t('common.next')} onPress={next} />}
    >
      <Text kind="title">{feed.product}</Text>
      {finished && breaksOrganicRule(finished, assistant) && (
        <Notice
          tone="error"
          title={t('passes.notOrganic')}
          text={t('passes.notOrganicText', { product: feed.product })}
        />
      )}
      <NumberField
        autoFocus={!isAnyWanted}
        label={t('treatments.dose')}
        unit={unit}
        {...fields.field('dose')}
      />
      <ChoiceField<typeof unit>
        label={t('assistant.doseUnit')}
        options={optionsOf(feedUnits, (option) =>
          option === '%' ? t('passes.shareOfSpray') : option,
        )}
        value={unit}
        onChange={(chosen) =>
          update(chosen === '%' ? { isShare: true } : { isShare: false, doseUnit: chosen })
        }
      />
      {feed.isShare && (
        <MeasureField
          value={feed.doseUnit === 'l/ha' ? 'l' : 'kg'}
          onChange={(measure) => update({ doseUnit: `${measure}/ha` })}
        />
      )}
      {(needsDensity(feed) || errors.density !== undefined) && (
        <NumberField
          label={t('recordFields.density')}
          unit="kg/l"
          hint={t('recordFields.densityHint')}
          {...fields.field('density')}
        />
      )}
      <Figure
        label={t('treatments.total')}
        value={total ? describeProductAmount(total.totalProduct, total.totalMeasure, words) : ''}
      />
      {finished && <StoreNotes assistant={assistant} uses={usesOf(finished)} />}
      <SpreadFields assistant={assistant} errors={errors} asksForSpray />
      <FeedComposition feed={feed} fields={fields} gradeError={errors.grade} />
      {tank && <TankLoads mix={tank} capacityL={tankCapacityL} />}
      <Button kind="plain" danger label={t('passes.removeFeed')} onPress={remove} />
    </StepScreen>
  );
}

type CompositionProps = { feed: FeedDraft; fields: Fields<FeedDraft>; gradeError?: string };

function FeedComposition({ feed, fields, gradeError }: CompositionProps): ReactNode {
  const { t } = useWords();
  const { field, optional, hasErrorIn } = fields;
  const unit = t(`recordFields.units.${feed.compositionUnit}`);

  return (
    <>
      <FieldFrame label={t('recordFields.compositionIn', { unit })} error={gradeError}>
        <SideBySide>
          <NumberField label="N" placeholder="0" {...field('n')} />
          <NumberField label="P₂O₅" placeholder="0" {...field('p')} />
          <NumberField label="K₂O" placeholder="0" {...field('k')} />
        </SideBySide>
      </FieldFrame>
      <MoreDetails
        needed={hasErrorIn('materialClass', 'supplier', 'supplierCode', ...nutrientForms)}
      >
        <MaterialFields fields={{ field, optional }} unit={unit} />
      </MoreDetails>
    </>
  );
}
