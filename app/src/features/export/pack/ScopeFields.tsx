import { plantingName } from '@notebook/domain/crops/crops';
import type { CampaignBook } from '@notebook/domain/notebook/campaignBook';
import { hasTicket } from '@notebook/domain/notebook/lots';
import { cropsIn, keyOfCrop } from '@notebook/domain/notebook/partialBook';
import { overlaps } from '@notebook/domain/values/period';
import { type ReactNode, useState } from 'react';

import { PlotChecklist } from '../../../components/plots/PlotChecklist';
import { readLots } from '../../../database/queries/lots';
import { useFarmQuery } from '../../../database/useLiveQuery';
import { namePlots } from '../../../describe/plotWords';
import { describeLot, nameLot } from '../../../describe/traceWords';
import type { BoundField } from '../../../forms/values';
import { useWords } from '../../../i18n/useWords';
import { Button } from '../../../ui/Button';
import { ChoiceField } from '../../../ui/fields/ChoiceField';
import { optionsOf } from '../../../ui/fields/options';
import { PickBox } from '../../../ui/fields/PickBox';
import { SelectField } from '../../../ui/fields/SelectField';
import { Column } from '../../../ui/layout';
import { Sheet } from '../../../ui/Sheet';

/** Each kind's choice is kept while another is looked at. */
export type PackChoice = {
  kind: 'farm' | 'crop' | 'plots' | 'lot';
  crop: string | null;
  plotIds: string[];
  harvestId: string | null;
};

type Props = { book: CampaignBook; value: PackChoice; onChange(choice: PackChoice): void };

export function ScopeFields({ book, value, onChange }: Props): ReactNode {
  const words = useWords();
  const { t, language } = words;
  const change = (part: Partial<PackChoice>) => onChange({ ...value, ...part });
  const crops = cropsIn(book);
  const lots = useFarmQuery(readLots, book.farm.id).filter((lot) => overlaps(book.campaign, lot));
  const isOffered = {
    farm: true,
    crop: crops.length > 1,
    plots: book.plots.length > 1,
    lot: lots.length > 0,
  };
  const kinds = (['farm', 'crop', 'plots', 'lot'] as const).filter((kind) => isOffered[kind]);
  if (kinds.length === 1) return null;

  return (
    <>
      <ChoiceField
        label={t('pack.scope')}
        hint={value.kind === 'farm' ? undefined : t('pack.partial')}
        options={optionsOf(kinds, (kind) => t(`pack.scopes.${kind}`))}
        value={value.kind}
        onChange={(kind) => change({ kind })}
      />
      {value.kind === 'crop' && (
        <SelectField
          label={t('pack.crop')}
          options={crops.map((crop) => ({
            value: keyOfCrop(crop),
            label: plantingName(crop, language),
          }))}
          value={value.crop}
          onChange={(crop) => change({ crop })}
        />
      )}
      {value.kind === 'plots' && (
        <PlotsField book={book} value={value.plotIds} onChange={(plotIds) => change({ plotIds })} />
      )}
      {value.kind === 'lot' && (
        <SelectField
          label={t('pack.lot')}
          options={lots.map((lot) => ({
            value: lot.tickets[0].id,
            label: nameLot(lot, words),
            detail: describeLot(lot, words),
          }))}
          value={lots.find((lot) => hasTicket(lot, value.harvestId ?? ''))?.tickets[0].id ?? null}
          onChange={(harvestId) => change({ harvestId })}
        />
      )}
    </>
  );
}

function PlotsField({ book, ...field }: { book: CampaignBook } & BoundField<string[]>): ReactNode {
  const words = useWords();
  const [isOpen, setOpen] = useState(false);
  const { farm, plots, campaign } = book;
  const label = words.t('pack.plots');
  const chosen = plots.filter(({ id }) => field.value.includes(id));

  return (
    <>
      <PickBox
        label={label}
        icon="chevron-down"
        text={namePlots(chosen, words) || null}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet tall title={label} onClose={() => setOpen(false)}>
          <PlotChecklist farmId={farm.id} plots={plots} day={campaign.end} {...field} />
          <Column padded>
            <Button kind="main" label={words.t('common.done')} onPress={() => setOpen(false)} />
          </Column>
        </Sheet>
      )}
    </>
  );
}
