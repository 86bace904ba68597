import type { Field } from '@notebook/domain/enclosures/cropLines';
import { plotsAsking, type Proposal } from '@notebook/domain/enclosures/proposals';
import type { ReactNode } from 'react';

import { namePlots } from '../../describe/plotWords';
import type { Form } from '../../forms/useForm';
import { useWords } from '../../i18n/useWords';
import { Notice } from '../../ui/Notice';
import { askingAgain, type Ticks } from './ticks';
import type { Lookups } from './useLookups';
import { NitrateZoneField, ProtectedZoneField } from './ZoneFields';

type Props = { form: Form<Ticks>; fields: Field[]; proposals: Proposal[]; lookups: Lookups };

/** Says what SIGPAC did not answer, and asks the user for the zones. */
export function UnknownDetails({ form, fields, proposals, lookups }: Props): ReactNode {
  const words = useWords();
  const { t } = words;
  const inNitrateDoubt = plotsAsking(proposals, 'nitrateZone');
  const inProtectedDoubt = plotsAsking(proposals, 'protectedZone');
  const lacksZones = inNitrateDoubt.length + inProtectedDoubt.length > 0;
  if (!lacksZones && fields.every(({ details }) => details.declared !== 'unknown')) return null;

  function askAgain(): void {
    form.update(askingAgain(form.values));
    lookups.retry();
  }

  return (
    <>
      <Notice
        tone="warning"
        text={t(lacksZones ? 'plotMap.zonesUnknown' : 'plotMap.declarationsUnknown')}
        actions={[{ label: t('common.tryAgain'), onPress: askAgain }]}
      />
      {inNitrateDoubt.length > 0 && (
        <NitrateZoneField hint={namePlots(inNitrateDoubt, words)} {...form.field('nitrateZone')} />
      )}
      {inProtectedDoubt.length > 0 && (
        <ProtectedZoneField
          hint={namePlots(inProtectedDoubt, words)}
          {...form.field('protectedZone')}
        />
      )}
    </>
  );
}
