import { plantingName } from '@notebook/domain/crops/crops';
import type { ReactNode } from 'react';

import { useWords, type Words } from '../../i18n/useWords';
import { Wrap } from '../../ui/layout';
import { Row } from '../../ui/Row';
import { Tag } from '../../ui/Tag';
import { AwaitedAdviceTags } from './AwaitedAdviceTags';
import type { FarmSummary } from './readFarmSummaries';

const mostCropsNamed = 2;

export function FarmRow({ farm, onPress }: { farm: FarmSummary; onPress(): void }): ReactNode {
  const words = useWords();
  const { t } = words;
  const { openIncidents, awaitedAdvice, unread } = farm;
  const plainMessages = unread.messages - unread.alerts;

  return (
    <Row icon="barn" title={farm.name} subtitle={describeCrops(farm, words)} onPress={onPress}>
      {openIncidents + awaitedAdvice.length + unread.messages > 0 && (
        <Wrap gap="tiny">
          {unread.alerts > 0 && (
            <Tag
              tone="error"
              icon="bell-ring-outline"
              label={t('farms.unreadAlerts', { count: unread.alerts })}
            />
          )}
          <AwaitedAdviceTags open={awaitedAdvice} />
          {openIncidents > 0 && (
            <Tag
              tone="warning"
              icon="alert-outline"
              label={t('farms.openIncidents', { count: openIncidents })}
            />
          )}
          {plainMessages > 0 && (
            <Tag
              icon="message-outline"
              label={t('farms.unreadMessages', { count: plainMessages })}
            />
          )}
        </Wrap>
      )}
    </Row>
  );
}

function describeCrops({ crops, areaHa }: FarmSummary, { t, format, language }: Words): string {
  if (crops.length === 0) return t('farms.noPlots');

  const names = crops
    .slice(0, mostCropsNamed)
    .map((crop) => plantingName(crop, language))
    .join(', ');
  const more = crops.length - mostCropsNamed;
  return `${more > 0 ? t('farms.andMore', { names, more }) : names} · ${format.rounded(areaHa, 'ha')}`;
}
