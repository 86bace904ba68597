import { naturalEnemies } from '@notebook/domain/records/naturalEnemies';
import { type ReactNode, useState } from 'react';

import { PestField } from '../../../components/crops/PestField';
import { EfficacyField } from '../../../components/treatments/OutcomeFields';
import { useLocalData } from '../../../database/localData';
import { readLatestRecords } from '../../../database/queries/records';
import type { FieldErrors } from '../../../forms/fieldErrors';
import { useWanted } from '../../../forms/useWanted';
import { bindFields } from '../../../forms/values';
import { useWords } from '../../../i18n/useWords';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import type { Option } from '../../../ui/fields/options';
import { WantedContext } from '../../../ui/fields/WantedMark';
import { MoreDetails } from '../../../ui/MoreDetails';
import {
  type SpeciesRelease,
  releaseOf,
  releasesIn,
  renamedRelease,
  withReleases,
} from '../model/measureModel';
import { AmountFields, GoodsFields, NameField, NamePicker } from './MeasureFields';
import type { MeasureForm } from './useMeasureForm';

/** Enough for a season of weekly releases. */
const releasesRemembered = 100;

/** A card for each species, and the button that adds one. Before any measure is chosen, only the button. */
export function Releases({ form }: { form: MeasureForm }): ReactNode {
  const { t, language } = useWords();
  const { db } = useLocalData();
  const wanted = useWanted();
  const [addedIndex, setAddedIndex] = useState<number | null>(null);
  const releases = form.values.measure === null ? [] : releasesIn(form.values);
  const options = naturalEnemies.map(({ name, pests }) => ({
    value: name,
    label: name,
    detail: pests.map((pest) => pest.name[language]).join(' · '),
  }));

  const keep = (all: SpeciesRelease[]) => form.update(withReleases(all));
  const replace = (index: number, release: SpeciesRelease) =>
    keep(releases.map((held, at) => (at === index ? release : held)));
  const named = (organism: string) =>
    releaseOf(
      organism,
      readLatestRecords(db, form.frame.farmId, 'non-chemical', releasesRemembered),
      language,
    );

  function add(organism: string): void {
    setAddedIndex(releases.length);
    keep([...releases, named(organism)]);
  }

  return (
    <>
      {releases.map((release, index) => (
        <WantedContext key={index} value={index === form.openedIndex ? wanted : []}>
          <ReleaseCard
            release={release}
            errors={form.errorsByPart[index] ?? {}}
            onChange={(changes) => replace(index, { ...release, ...changes })}
            options={options}
            isAdded={index === addedIndex}
            onRename={(organism) => replace(index, renamedRelease(release, named(organism)))}
            onRemove={
              releases.length > 1 ? () => keep(releases.filter((_, at) => at !== index)) : undefined
            }
          />
        </WantedContext>
      ))}
      <NamePicker label={t('measures.organism')} options={options} value="" onChange={add}>
        {(open) => (
          <Button
            icon={releases.length > 0 ? 'plus' : 'ladybug'}
            label={t(releases.length > 0 ? 'measures.addOrganism' : 'measures.release')}
            onPress={open}
          />
        )}
      </NamePicker>
    </>
  );
}

type CardProps = {
  release: SpeciesRelease;
  errors: FieldErrors;
  options: Option<string>[];
  isAdded: boolean;
  onChange(changes: Partial<SpeciesRelease>): void;
  onRename(organism: string): void;
  onRemove?(): void;
};

function ReleaseCard(props: CardProps): ReactNode {
  const { release, errors, options, isAdded, onChange, onRename, onRemove } = props;
  const { t } = useWords();
  const fields = bindFields(release, onChange, errors);
  const hasGoods = Boolean(release.tradeName || release.supplier || release.mdfNumber);

  return (
    <Card>
      <NameField
        label={t('measures.organism')}
        options={options}
        {...fields.field('organism')}
        onChange={onRename}
      />
      <AmountFields measure="natural-enemies" fields={fields} autoFocus={isAdded} />
      <PestField {...fields.field('pest')} onPick={onChange} />
      <MoreDetails
        title={t('measures.details')}
        needed={fields.hasErrorIn('tradeName', 'supplier', 'lot', 'mdfNumber')}
        hasValues={hasGoods}
      >
        <GoodsFields measure="natural-enemies" fields={fields} />
        <EfficacyField {...fields.optional('efficacy')} />
      </MoreDetails>
      {onRemove && (
        <Button
          kind="plain"
          danger
          label={t('measures.remove', { name: release.organism })}
          onPress={onRemove}
        />
      )}
    </Card>
  );
}
