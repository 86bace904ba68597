import { hasZones, landOf } from '@notebook/domain/enclosures/land';
import { readTypedSigpac } from '@notebook/domain/farms/typedSigpac';
import { type ReactNode, useEffect, useEffectEvent } from 'react';

import { findDetails, findEnclosures } from '../../api/enclosures';
import { useApi } from '../../api/signedIn';
import { useWords } from '../../i18n/useWords';
import { Notice } from '../../ui/Notice';
import { describeEnclosure, describeZones } from './enclosureWords';
import {
  differsFrom,
  type Fillable,
  type FilledValues,
  fillFrom,
  withdrawFill,
} from './sigpacFill';
import { useSettledQuery } from './useSettledQuery';

type Props = {
  form: { values: FilledValues; update(changes: Partial<FilledValues>): void };
  fillable: Fillable;
  /** The reference that the plot already has, about which nothing is asked. */
  savedRef?: string;
};

/** Fills a form's blanks from the enclosure that is typed in it, and says what SIGPAC answered. */
export function SigpacFacts({ form, fillable, savedRef }: Props): ReactNode {
  const read = readTypedSigpac(form.values.sigpacRef, null);
  const sigpacRef = read.kind === 'enclosure' ? read.reference : null;
  const filledRef = form.values.fromSigpac?.sigpacRef;
  const isOutdated = filledRef !== undefined && filledRef !== sigpacRef;
  const withdraw = useEffectEvent(() => form.update(withdrawFill(form.values)));

  useEffect(() => {
    if (isOutdated) withdraw();
  }, [isOutdated]);

  if (sigpacRef === null || sigpacRef === savedRef || isOutdated) return null;
  return <EnclosureFacts key={sigpacRef} form={form} fillable={fillable} sigpacRef={sigpacRef} />;
}

function EnclosureFacts({ form, fillable, sigpacRef }: Props & { sigpacRef: string }): ReactNode {
  const words = useWords();
  const { t } = words;
  const api = useApi();
  // Apart, since the zones may take much longer than the area.
  const found = useSettledQuery(['enclosure', sigpacRef], () =>
    findEnclosures(api, { references: [sigpacRef] }),
  );
  const zones = useSettledQuery(['zones', sigpacRef], () => findDetails(api, [sigpacRef]));
  const enclosure = found.data?.[0];
  const details = zones.data?.[0];
  const fill = useEffectEvent((changes: (values: FilledValues) => Partial<FilledValues>) =>
    form.update(changes(form.values)),
  );

  useEffect(() => {
    if (enclosure)
      fill((values) => fillFrom(values, enclosure, landOf(enclosure, details), fillable));
  }, [enclosure, details, fillable]);

  function askAgain(): void {
    void found.refetch();
    void zones.refetch();
  }

  if (found.isFetching && !enclosure) return <Notice icon="magnify" text={t('sigpac.asking')} />;
  if (found.isError && !enclosure) {
    const retry = { label: t('sigpac.askAgain'), onPress: askAgain };
    return <Notice icon="cloud-off-outline" text={t('sigpac.noAnswer')} actions={[retry]} />;
  }
  if (!enclosure) return <Notice tone="warning" text={t('sigpac.noSuchEnclosure')} />;

  const land = landOf(enclosure, details);
  const take = { label: t('sigpac.take'), onPress: () => form.update(land) };
  return (
    <Notice
      tone={hasZones(land) || zones.isFetching ? 'good' : 'warning'}
      title={describeEnclosure(enclosure, words)}
      text={zones.isFetching ? t('sigpac.askingZones') : describeZones(land, words)}
      actions={differsFrom(form.values, land) ? [take] : []}
    />
  );
}
