import type { Campaign } from '@notebook/domain/farms/campaign';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useMembers } from '../../components/farms/useMembers';
import { useWords } from '../../i18n/useWords';
import type { Action } from '../../ui/Button';
import { EmptyState } from '../../ui/states';

type Props = { farmId: string; campaign: Campaign };

/** A new farm lands here after its first plot, so it offers the next one. */
export function NoRecords({ farmId, campaign }: Props): ReactNode {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const { may } = useMembers(farmId);
  const isOpen = campaign.status === 'open';
  const addPlot: Action = {
    label: t('plots.addAnother'),
    onPress: () => navigate('PlotForm', { farmId, campaignId: campaign.id }),
  };

  return (
    <EmptyState
      isUnderAddButton
      icon="notebook-edit-outline"
      title={t('records.emptyTitle', { year: campaign.year })}
      text={isOpen && may('write:records') ? t('records.emptyText') : undefined}
      action={isOpen && may('write:plots') ? addPlot : undefined}
    />
  );
}
