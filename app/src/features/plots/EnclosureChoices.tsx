import { type ReactNode, useEffect, useEffectEvent } from 'react';

import { findEnclosures } from '../../api/enclosures';
import { useApi } from '../../api/signedIn';
import { useWords } from '../../i18n/useWords';
import { Chip } from '../../ui/Chip';
import { Column, Wrap } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { describeEnclosure } from './enclosureWords';
import { useSettledQuery } from './useSettledQuery';

type Props = {
  /** A reference's first six parts. */
  parcel: string;
  onPick(sigpacRef: string): void;
  /** SIGPAC has left nothing to choose. */
  onOnly(sigpacRef: string): void;
};

/** For a parcel typed with no enclosure. Without SIGPAC's answer the first is offered, never assumed. */
export function EnclosureChoices({ parcel, onPick, onOnly }: Props): ReactNode {
  const words = useWords();
  const { t } = words;
  const api = useApi();
  const { data: found } = useSettledQuery(['parcel', parcel], () =>
    findEnclosures(api, { parcel }),
  );
  const only = found?.length === 1 ? found[0]?.sigpacRef : undefined;
  const take = useEffectEvent(onOnly);

  useEffect(() => {
    if (only !== undefined) take(only);
  }, [only]);

  const choices = found?.length
    ? found.map((one) => ({ sigpacRef: one.sigpacRef, label: describeEnclosure(one, words) }))
    : [{ sigpacRef: `${parcel}:1`, label: t('sigpac.enclosure', { number: 1 }) }];

  return (
    <Column gap="small">
      <Text kind="label" tone="neutral">
        {found?.length === 0 ? t('sigpac.noSuchParcel') : t('sigpac.whichEnclosure')}
      </Text>
      <Wrap>
        {choices.map(({ sigpacRef, label }) => (
          <Chip key={sigpacRef} label={label} onPress={() => onPick(sigpacRef)} />
        ))}
      </Wrap>
    </Column>
  );
}
