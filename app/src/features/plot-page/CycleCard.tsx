import { plantingName } from '@notebook/domain/crops/crops';
import { type CampaignBody, lastDayKnownIn } from '@notebook/domain/farms/campaign';
import { plantingOn, type Plot } from '@notebook/domain/farms/plot';
import { isOpenEnded, isStubble } from '@notebook/domain/notebook/cycles';
import { isLeftByLastCrop } from '@notebook/domain/notebook/stubble';
import { nutrients, nutrientSymbols } from '@notebook/domain/records/nutrients';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useFarmQuery } from '../../database/useLiveQuery';
import { fact, joinParts } from '../../describe/recordWords';
import { useWords, type Words } from '../../i18n/useWords';
import { useToday } from '../../services/useToday';
import { RowGroup } from '../../ui/Card';
import { type Fact, FactRow } from '../../ui/Facts';
import { Icon } from '../../ui/Icon';
import { recordLooks } from '../../ui/recordLooks';
import { Row } from '../../ui/Row';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { type CycleInputs, type ListedCycle, readCycleInputs } from './readPlotPage';

type Props = { plot: Plot; campaign: CampaignBody; listed: ListedCycle };

/** A cycle's crop, days and harvest, which opens on what it was given. */
export function CycleCard({ plot, campaign, listed }: Props): ReactNode {
  const words = useWords();
  const { t, format, language } = words;
  const { cycle, lastDay, leads, harvestKg, yieldKgHa } = listed;
  const [isOpen = leads, setOpen] = useState<boolean>();
  const inputs = useFarmQuery(
    readCycleInputs,
    plot.farmId,
    { plotId: plot.id, campaign },
    isOpen ? cycle : null,
  );

  const today = useToday();
  const crop = plantingName(plantingOn(plot, cycle.start), language);
  const isLeft = Number(harvestKg) === 0 && isLeftByLastCrop(plot, cycle, today);
  const days = isOpenEnded(plot, cycle, today)
    ? t('plotPage.since', { day: format.day(cycle.start) })
    : `${format.day(cycle.start)} – ${format.day(lastDay)}`;
  const applications = inputs?.applications ?? [];
  const harvest =
    Number(harvestKg) > 0 &&
    joinParts(format.weighed(harvestKg, 'kg'), format.weighed(yieldKgHa, 'kg/ha'));

  return (
    <RowGroup>
      <Row
        title={isLeft ? t('plotPage.stubbleOf', { crop }) : crop}
        subtitle={isLeft && !isStubble(plot, cycle) ? t('plotPage.awaitsSowing') : days}
        end={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />}
        expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
      >
        {cycle.end > lastDayKnownIn(campaign) && (
          <Text kind="small" tone="neutral">
            {t('plotPage.untilClosing', { day: format.day(campaign.end) })}
          </Text>
        )}
        {harvest && <Tag tone="good" icon={recordLooks.harvest.icon} label={harvest} />}
        {inputs?.isOverPlan && (
          <Tag tone="warning" icon="alert-outline" label={t('plan.overPlan')} />
        )}
      </Row>
      {inputs &&
        inputFacts(inputs, words).map((input, index) => <FactRow key={index} fact={input} />)}
      {applications.length > 0 && (
        <Text kind="label" style={styles.subheading}>
          {t('plotPage.applications')}
        </Text>
      )}
      {applications.map(({ regNo, productName, count, maxApps }) => (
        <FactRow
          key={`${regNo} ${productName}`}
          fact={fact(
            productName,
            maxApps === null ? String(count) : t('plotPage.usedOf', { used: count, maxApps }),
          )}
        />
      ))}
    </RowGroup>
  );
}

/** Copper and water are left out of a crop that had none. */
function inputFacts(inputs: CycleInputs, words: Words): Fact[] {
  const { t, format } = words;
  const { copperKgHa, hasUnknownCopper, waterM3Ha } = inputs;
  const copper = format.rounded(copperKgHa, 'kg/ha');

  return [
    ...nutrientFacts(inputs, words),
    (hasUnknownCopper || Number(copperKgHa) > 0) &&
      fact(
        t('plotPage.copper'),
        hasUnknownCopper ? t('plotPage.atLeast', { amount: copper }) : copper,
      ),
    Number(waterM3Ha) > 0 && fact(t('recordFields.water'), format.rounded(waterM3Ha, 'm³/ha')),
  ].filter((input) => input !== false);
}

/** What was applied, beside what was planned if there is a plan. */
function nutrientFacts({ nutrients: applied, plan }: CycleInputs, { t, format }: Words): Fact[] {
  if (plan === null)
    return [
      fact(t('plotPage.nitrogen'), format.rounded(applied.n, 'kg/ha')),
      fact('P₂O₅ · K₂O', joinParts(format.rounded(applied.p), format.rounded(applied.k, 'kg/ha'))),
    ];

  const labels = { ...nutrientSymbols, n: t('plotPage.nitrogen') };
  return [
    fact(t('terms.recordTypes.fertiliser-plan'), format.day(plan.date)),
    ...nutrients.map((nutrient) =>
      fact(
        labels[nutrient],
        t('plan.appliedOf', {
          applied: format.rounded(applied[nutrient]),
          planned: format.rounded(plan[nutrient], 'kg/ha'),
        }),
      ),
    ),
  ];
}

const styles = StyleSheet.create({
  subheading: {
    paddingHorizontal: space.large,
    paddingTop: space.large,
    paddingBottom: space.small,
  },
});
