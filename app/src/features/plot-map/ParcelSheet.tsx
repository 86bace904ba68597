import type { Enclosure } from '@notebook/domain/api/map';
import { municipalityCodeShape, municipalityKeyOf } from '@notebook/domain/catalogue/fegaLists';
import { splitSigpacReference } from '@notebook/domain/farms/sigpac';
import { type } from 'arktype';
import { type ReactNode, useState } from 'react';

import { findEnclosures } from '../../api/enclosures';
import { useApi } from '../../api/signedIn';
import { FailureNotice } from '../../components/FailureNotice';
import { MunicipalityField } from '../../components/plots/MunicipalityField';
import { readUsualMunicipality } from '../../database/queries/municipalities';
import { useFarmQuery } from '../../database/useLiveQuery';
import { useShortForm } from '../../forms/useShortForm';
import { useWords } from '../../i18n/useWords';
import { Button } from '../../ui/Button';
import { CountField } from '../../ui/fields/CountField';
import { Column, SideBySide } from '../../ui/layout';
import { MoreDetails } from '../../ui/MoreDetails';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';

const parcelShape = type({
  place: municipalityCodeShape,
  aggregate: '0 <= number.integer <= 999',
  zone: '0 <= number.integer <= 999',
  polygon: '0 <= number.integer <= 999',
  parcel: '0 <= number.integer <= 99999',
});

type Parcel = typeof parcelShape.infer;
type Values = { [Name in keyof Parcel]: Parcel[Name] | null };

type Props = {
  farmId: string;
  /** The search starts in its municipality, aggregate and zone. */
  near: Enclosure | undefined;
  onFound(enclosures: Enclosure[]): void;
  onClose(): void;
};

export function ParcelSheet({ farmId, near, onFound, onClose }: Props): ReactNode {
  const { t } = useWords();
  const api = useApi();
  const usual = useFarmQuery(readUsualMunicipality, farmId);
  const [isUnknown, setUnknown] = useState(false);
  const last = near && splitSigpacReference(near.sigpacRef);

  const form = useShortForm<Values, Parcel>({
    initial: {
      place: last ?? usual,
      aggregate: last?.aggregate ?? 0,
      zone: last?.zone ?? 0,
      polygon: null,
      parcel: null,
    },
    shape: parcelShape,
    async send({ place, aggregate, zone, polygon, parcel }) {
      setUnknown(false);
      const parts = [municipalityKeyOf(place), aggregate, zone, polygon, parcel];
      const enclosures = await findEnclosures(api, { parcel: parts.join(':') });
      if (enclosures.length > 0) onFound(enclosures);
      else setUnknown(true);
    },
  });

  return (
    <Sheet
      title={t('plotMap.findParcel')}
      onClose={onClose}
      footer={
        <Button kind="main" label={t('plotMap.go')} busy={form.isSending} onPress={form.submit} />
      }
    >
      <Column padded>
        {isUnknown && <Notice tone="warning" text={t('plotMap.noParcel')} />}
        <FailureNotice error={form.failure} />
        <MunicipalityField farmId={farmId} {...form.field('place')} />
        <SideBySide>
          <CountField label={t('plotMap.polygon')} {...form.field('polygon')} />
          <CountField label={t('plotMap.parcel')} {...form.field('parcel')} />
        </SideBySide>
        <MoreDetails
          needed={isUnknown || form.hasErrorIn('aggregate', 'zone')}
          hasValues={Boolean(last?.aggregate || last?.zone)}
        >
          <SideBySide>
            <CountField label={t('plotMap.aggregate')} {...form.field('aggregate')} />
            <CountField label={t('plotMap.zone')} {...form.field('zone')} />
          </SideBySide>
        </MoreDetails>
      </Column>
    </Sheet>
  );
}
