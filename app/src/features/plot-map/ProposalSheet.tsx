import type { PlotAnswers, Proposal } from '@notebook/domain/enclosures/proposals';
import { covers, landShape, plantingShape } from '@notebook/domain/farms/plot';
import { refuse } from '@notebook/domain/values/problems';
import { foldText, nameShape } from '@notebook/domain/values/text';
import type { ReactNode } from 'react';

import { CropOrOther } from '../../components/crops/CropOrOther';
import { useShortForm } from '../../forms/useShortForm';
import type { ValuesOf } from '../../forms/values';
import { useWords } from '../../i18n/useWords';
import { Button } from '../../ui/Button';
import { ChoiceField } from '../../ui/fields/ChoiceField';
import { NumberField } from '../../ui/fields/NumberField';
import { optionsOf } from '../../ui/fields/options';
import { SwitchField } from '../../ui/fields/SwitchField';
import { TextField } from '../../ui/fields/TextField';
import { Column } from '../../ui/layout';
import { Sheet } from '../../ui/Sheet';
import { NitrateZoneField, ProtectedZoneField } from './ZoneFields';

const answersShape = plantingShape
  .pick('crop', 'otherCropName', 'areaHa', 'irrigated', 'organic', 'cover')
  .merge({
    name: nameShape,
    nitrateZone: 'boolean | null',
    protectedZone: landShape.get('protectedZone').or('null'),
  });

type Parsed = typeof answersShape.infer;

type Props = {
  farmId: string;
  proposal: Proposal;
  takenNames: string[];
  /** Only what the user changed, so that the rest still follows the answers for all. */
  onAnswer(answers: PlotAnswers): void;
  onClose(): void;
};

export function ProposalSheet(props: Props): ReactNode {
  const { farmId, proposal, takenNames, onAnswer, onClose } = props;
  const { t } = useWords();
  const { name, facts, isLeftOut } = proposal;
  const initial = { ...facts, crop: facts.crop ?? '', name };
  const taken = new Set(takenNames.map(foldText));
  const freeNameShape = nameShape.narrow(
    (typed, context) => !taken.has(foldText(typed)) || refuse(context, 'plot-name-taken'),
  );

  const { field, submit } = useShortForm<ValuesOf<Parsed>, Parsed>({
    initial,
    shape(values) {
      const named = answersShape.merge({ name: freeNameShape });
      const isCropLeftOpen = facts.crop === null && values.crop + values.otherCropName === '';
      return isCropLeftOpen ? named.merge({ crop: 'string' })(values) : named(values);
    },
    async send(parsed) {
      const before = new Map(Object.entries(initial));
      const changed = Object.entries(parsed).filter(([fact, value]) => value !== before.get(fact));
      const own: PlotAnswers = Object.fromEntries(changed);
      const { crop, otherCropName } = parsed;
      onAnswer('crop' in own || 'otherCropName' in own ? { ...own, crop, otherCropName } : own);
    },
  });

  return (
    <Sheet
      title={name}
      onClose={onClose}
      footer={<Button kind="main" label={t('common.done')} onPress={submit} />}
    >
      <Column padded>
        <Button
          icon={isLeftOut ? 'plus' : 'close'}
          label={t(isLeftOut ? 'plotMap.putBack' : 'plotMap.leaveOut')}
          onPress={() => onAnswer({ isLeftOut: !isLeftOut })}
        />
        <TextField label={t('plots.name')} selectTextOnFocus {...field('name')} />
        <CropOrOther farmId={farmId} field={field} />
        <NumberField label={t('plots.area')} unit="ha" {...field('areaHa')} />
        <SwitchField label={t('plots.irrigated')} {...field('irrigated')} />
        <SwitchField label={t('plots.organic')} {...field('organic')} />
        <ChoiceField
          label={t('plots.cover')}
          options={optionsOf(covers, (cover) => t(`terms.covers.${cover}`))}
          {...field('cover')}
        />
        <NitrateZoneField {...field('nitrateZone')} />
        <ProtectedZoneField {...field('protectedZone')} />
      </Column>
    </Sheet>
  );
}
