import { plantingOn } from '@notebook/domain/farms/plot';
import type { PlotTotals } from '@notebook/domain/notebook/plotTotals';
import { recordsOfType } from '@notebook/domain/records/record';
import type { ReactNode } from 'react';

import { HarvestFromTag, useHarvestDays } from '../../components/plots/HarvestFromTag';
import { describeGrowing, describePlanting } from '../../describe/plotWords';
import { fact, joinParts } from '../../describe/recordWords';
import { summaryOfRecord } from '../../describe/summaryOfRecord';
import { useWords, type Words } from '../../i18n/useWords';
import { useToday } from '../../services/useToday';
import { Card } from '../../ui/Card';
import { type Fact, Facts } from '../../ui/Facts';
import { Column } from '../../ui/layout';
import { recordLooks } from '../../ui/recordLooks';
import { Section } from '../../ui/Section';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import type { PlotPage } from './readPlotPage';

export function PlotOverview({
  page: { plot, totals, records },
  year,
}: {
  page: PlotPage;
  year: number;
}): ReactNode {
  const words = useWords();
  const { t, format } = words;
  const planting = plantingOn(plot, useToday());
  const harvestDay = useHarvestDays(plot.farmId).get(plot.id);
  const [stage] = recordsOfType(records, 'phenology');
  const earlierCrops = plot.plantings.filter(({ from }) => from < planting.from).reverse();

  return (
    <Column padded>
      <Card>
        <Column gap="tiny">
          <Text kind="title">{describePlanting(planting, words)}</Text>
          <Text tone="neutral">{describeGrowing(planting, words)}</Text>
        </Column>
        {stage && (
          <Tag
            tone="good"
            icon={recordLooks.phenology.icon}
            label={joinParts(summaryOfRecord(stage, words), format.day(stage.date))}
          />
        )}
        <HarvestFromTag day={harvestDay} />
      </Card>
      <Section title={t('campaigns.named', { year })}>
        <Facts facts={totalFacts(totals, words)} />
      </Section>
      {totals.applications.length > 0 && (
        <Section title={t('plotPage.applications')}>
          <Facts
            facts={totals.applications.map(({ productName, count, maxApps }) =>
              fact(
                productName,
                maxApps === null ? String(count) : t('plotPage.usedOf', { used: count, maxApps }),
              ),
            )}
          />
        </Section>
      )}
      {earlierCrops.length > 0 && (
        <Section title={t('plotPage.earlierCrops')}>
          <Facts
            facts={earlierCrops.map((earlier) =>
              fact(
                t('plotPage.from', { day: format.day(earlier.from) }),
                describePlanting(earlier, words),
              ),
            )}
          />
        </Section>
      )}
      <Section title={t('farms.tabs.records')} />
    </Column>
  );
}

function totalFacts(totals: PlotTotals, { t, format }: Words): Fact[] {
  const copper = format.rounded(totals.copperKgHa, 'kg/ha');

  return [
    fact(t('plotPage.nitrogen'), format.rounded(totals.nutrients.n, 'kg/ha')),
    fact(
      'P₂O₅ · K₂O',
      joinParts(format.rounded(totals.nutrients.p), format.rounded(totals.nutrients.k, 'kg/ha')),
    ),
    fact(
      t('plotPage.copper'),
      totals.hasUnknownCopper ? t('plotPage.atLeast', { amount: copper }) : copper,
    ),
    fact(t('recordFields.water'), format.rounded(totals.waterM3Ha, 'm³/ha')),
    fact(t('recordFields.yield'), format.rounded(totals.yieldKgHa, 'kg/ha')),
  ];
}
