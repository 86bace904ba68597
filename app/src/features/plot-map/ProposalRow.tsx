import { plantingName } from '@notebook/domain/crops/crops';
import type { Proposal } from '@notebook/domain/enclosures/proposals';
import type { ReactNode } from 'react';

import { joinParts } from '../../describe/recordWords';
import { useWords, type Words } from '../../i18n/useWords';
import { Wrap } from '../../ui/layout';
import { Row } from '../../ui/Row';
import { Tag } from '../../ui/Tag';

type Props = { proposal: Proposal; onPress(): void };

export function ProposalRow({ proposal, onPress }: Props): ReactNode {
  const words = useWords();
  const { t } = words;
  const { name, isLeftOut, facts } = proposal;
  const isProtected = facts.protectedZone === 'partly' || facts.protectedZone === 'wholly';

  return (
    <Row title={name} subtitle={describe(proposal, words)} onPress={onPress}>
      <Wrap gap="tiny">
        {isLeftOut && <Tag icon="close" tone="warning" label={t('plotMap.leftOut')} />}
        {facts.nitrateZone && <Tag icon="water-alert-outline" label={t('plotMap.nitrateZone')} />}
        {isProtected && <Tag icon="shield-outline" label={t('plotMap.protectedZone')} />}
      </Wrap>
    </Row>
  );
}

function describe({ facts, line }: Proposal, { t, format, language }: Words): string {
  const { crop, otherCropName, areaHa, sigpacAreaHa, irrigated, cover, organic } = facts;
  const growing = joinParts(
    crop ? plantingName({ crop, otherCropName }, language) : t('plotMap.cropOpen'),
    format.rounded(areaHa, 'ha'),
    irrigated ? t('plots.irrigated') : '',
    cover === 'open-air' ? '' : t(`terms.covers.${cover}`),
    organic ? t('plots.organic') : '',
  );
  const source = line.declared
    ? t('plotMap.declaredIn', { year: line.declared.year })
    : t('plotMap.byLandUse');
  const grounds = joinParts(
    crop !== null && crop === line.crop ? source : '',
    sigpacAreaHa && Number(areaHa) < Number(sigpacAreaHa)
      ? t('plotMap.part', { area: format.rounded(sigpacAreaHa, 'ha') })
      : '',
  );
  return grounds ? `${growing}\n${grounds}` : growing;
}
