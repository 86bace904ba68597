import type { ReactNode } from 'react';

import type { ShownCampaign } from '../../widgets/farms/useCampaign';

export function Timeline(props: {
  farmId: string;
  campaign: ShownCampaign;
  header: ReactNode;
}): ReactNode {
  void props;
  return props.header;
}
