import {
  cropQuestionsOf,
  type PlotAnswers,
  plotsAsking,
  type Proposal,
  proposePlots,
  settledFacts,
  zoneNames,
} from '@notebook/domain/enclosures/proposals';
import { campaignOn } from '@notebook/domain/farms/calendar';
import { landOn, plotAreaShape } from '@notebook/domain/farms/plot';
import { afterAllClosed } from '@notebook/domain/farms/plotEdits';
import { type ReactNode, useState } from 'react';

import { useCampaign } from '../../components/farms/useCampaign';
import { useAddPlots } from '../../components/plots/useAddPlots';
import type { NewPlot } from '../../database/plots/savePlots';
import { readCalendar } from '../../database/queries/campaigns';
import { readPlots } from '../../database/queries/farms';
import { useFarmQuery } from '../../database/useLiveQuery';
import type { FieldErrors } from '../../forms/fieldErrors';
import { FormScreen } from '../../forms/FormScreen';
import type { Draft } from '../../forms/useDraft';
import { useDraftForm } from '../../forms/useForm';
import { useWords } from '../../i18n/useWords';
import type { Routes } from '../../routes';
import { useToday } from '../../services/useToday';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { FieldFrame } from '../../ui/fields/FieldFrame';
import { SwitchField } from '../../ui/fields/SwitchField';
import { Notice } from '../../ui/Notice';
import { useOverlays } from '../../ui/Overlays';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { LoadingState } from '../../ui/states';
import { CropQuestionField } from './CropQuestionField';
import { ProposalRow } from './ProposalRow';
import { ProposalSheet } from './ProposalSheet';
import type { Ticks } from './ticks';
import { UnknownDetails } from './UnknownDetails';
import type { Ticking } from './useTicking';
import { WaitingTaps } from './WaitingTaps';

type Props = Routes['AddFromMap'] & { draft: Draft<Ticks>; ticking: Ticking };

export function Review({ farmId, campaignId, draft, ticking }: Props): ReactNode {
  const { t, language } = useWords();
  const { confirm } = useOverlays();
  const addPlots = useAddPlots(farmId, campaignId);
  const today = useToday();
  const plots = useFarmQuery(readPlots, farmId);
  const calendar = useFarmQuery(readCalendar, farmId);
  const { start } = useCampaign(farmId, campaignId);
  const { year } = campaignOn(calendar, afterAllClosed(calendar.campaigns, start));
  // The plots just added must not turn the review into "already plots" as it slides away.
  const [plotsAtSave, setPlotsAtSave] = useState<typeof plots | null>(null);
  const [openKey, setOpenKey] = useState<string | null>(null);
  const { values, update } = draft;

  const existing = plotsAtSave ?? plots;
  const inUse = existing.filter((plot) => !landOn(plot, today).archived);
  const held = new Set(inUse.map(({ sigpacRef }) => sigpacRef));
  const fields = values.fields.filter(({ enclosure }) => !held.has(enclosure.sigpacRef));
  const takenNames = existing.map(({ name }) => name);
  const proposals = proposePlots(fields, values, { year, language, takenNames });
  const included = proposals.filter(({ isLeftOut }) => !isLeftOut);
  const questions = cropQuestionsOf(proposals);
  const opened = proposals.find(({ key }) => key === openKey);

  function findErrors(): FieldErrors {
    const unanswered = [
      ...questions.filter(({ key }) => values.crops[key] === undefined).map(({ key }) => key),
      ...zoneNames.filter(
        (zone) => values[zone] === null && plotsAsking(proposals, zone).length > 0,
      ),
    ];
    const unfit = included.find(({ facts }) => !plotAreaShape.allows(facts.areaHa));
    return {
      ...Object.fromEntries(unanswered.map((name) => [name, t('problems.required')])),
      plots: unfit && `${unfit.name}: ${t('problems.area-out-of-range')}`,
    };
  }

  const form = useDraftForm<Ticks, NewPlot[]>(draft, {
    shape: () => included.flatMap(newPlotOf),
    check: findErrors,
    async ask(newPlots) {
      const count = values.taps.length;
      const goesOn =
        count === 0 ||
        (await confirm({
          title: t('plotMap.waiting', { count }),
          text: t('plotMap.waitingText'),
          agreeLabel: t('plotMap.addAnyway'),
        }));
      return goesOn ? newPlots : null;
    },
    save(newPlots) {
      addPlots(newPlots, t('plotMap.added', { count: newPlots.length }));
      setPlotsAtSave(plots);
    },
  });
  const errors = form.refusals > 0 ? findErrors() : {};

  function answerFor({ key }: Proposal, own: PlotAnswers): void {
    setOpenKey(null);
    update({ plots: { ...values.plots, [key]: { ...values.plots[key], ...own } } });
  }

  const isAsking =
    (values.taps.length > 0 && ticking.places.failure === null) ||
    (fields.some(({ awaitsDetails }) => awaitsDetails) && ticking.details.failure === null);
  if (isAsking) {
    return (
      <Screen title={t('plotMap.reviewTitle')}>
        <LoadingState text={t('plotMap.asking')} />
      </Screen>
    );
  }

  return (
    <FormScreen
      form={{ ...form, title: t('plotMap.reviewTitle') }}
      footer={
        <Button
          kind="main"
          label={t('plotMap.add', { count: included.length })}
          disabled={included.length === 0}
          onPress={form.submit}
        />
      }
    >
      <WaitingTaps draft={draft} places={ticking.places} />
      {fields.length < values.fields.length && (
        <Notice text={t('plotMap.nowPlots', { count: values.fields.length - fields.length })} />
      )}
      <UnknownDetails form={form} fields={fields} proposals={proposals} lookups={ticking.details} />
      {questions.length > 0 && <Section title={t('plotMap.crops', { year })} />}
      {questions.map((question) => (
        <CropQuestionField
          key={question.key}
          farmId={farmId}
          question={question}
          value={values.crops[question.key] ?? null}
          error={errors[question.key]}
          onChange={(crop) => update({ crops: { ...values.crops, [question.key]: crop } })}
        />
      ))}
      <SwitchField
        label={t('plots.organic')}
        hint={t('plotMap.organicHint')}
        {...form.field('organic')}
      />
      <FieldFrame label={t('plotMap.toAdd')} error={errors.plots}>
        <RowGroup>
          {proposals.map((proposal) => (
            <ProposalRow
              key={proposal.key}
              proposal={proposal}
              onPress={() => setOpenKey(proposal.key)}
            />
          ))}
        </RowGroup>
      </FieldFrame>
      {opened && (
        <ProposalSheet
          farmId={farmId}
          proposal={opened}
          takenNames={[...existing, ...proposals].flatMap((one) =>
            one === opened ? [] : one.name,
          )}
          onAnswer={(own) => answerFor(opened, own)}
          onClose={() => setOpenKey(null)}
        />
      )}
    </FormScreen>
  );
}

function newPlotOf(proposal: Proposal): NewPlot[] {
  const facts = settledFacts(proposal);
  return facts ? [{ name: proposal.name, facts, outline: proposal.outline }] : [];
}
