import { signerOf } from '@notebook/domain/recommendations/signerOf';
import type { Treatment } from '@notebook/domain/records/treatment';
import { tankCapacityOf } from '@notebook/domain/treatments/tankLoads';
import type { ReactNode } from 'react';

import { readAdviceOn } from '../../database/queries/advice';
import { useFarmQuery, useRow } from '../../database/useLiveQuery';
import { RowGroup } from '../../ui/Card';
import { useOwnerIdOn } from '../farms/useOwnerIdOn';
import { ProductRow } from './ProductRow';
import { SignedNotice } from './SignedNotice';
import { TankLoads } from './TankLoads';

export function TreatmentDetails({ treatment }: { treatment: Treatment }): ReactNode {
  const machine = useRow('machines', treatment.machineId);

  return (
    <>
      <RowGroup>
        {treatment.lines.map((line, index) => (
          <ProductRow key={index} line={line} />
        ))}
      </RowGroup>
      <TreatmentSigner treatment={treatment} />
      <TankLoads mix={treatment} capacityL={tankCapacityOf(treatment, machine)} />
    </>
  );
}

export function TreatmentSigner({ treatment }: { treatment: Treatment }): ReactNode {
  const { id, farmId, recommendationId } = treatment;
  const signer = signerOf(
    treatment,
    useFarmQuery(readAdviceOn, farmId, [{ id, recommendationId }]),
    useOwnerIdOn(farmId, treatment.date),
  );
  return signer && <SignedNotice signer={signer} />;
}
