import type { ReactNode } from 'react';

import type { ShownCampaign } from '../../widgets/farms/useCampaign';

export function IncidentList(props: { farmId: string; campaign: ShownCampaign }): ReactNode {
  void props;
  return null;
}
