import type { Campaign } from '@notebook/domain/farms/campaign';
import { everydayTypes, occasionalTypes, type RecordType } from '@notebook/domain/records/record';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { Divider } from 'react-native-paper';

import { readActivePlots } from '../../database/queries/farms';
import { useFarmQuery } from '../../database/useLiveQuery';
import { useWords } from '../../i18n/useWords';
import { useToday } from '../../services/useToday';
import { AddButton } from '../../ui/AddButton';
import { fertigationLook, recordLooks } from '../../ui/recordLooks';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Tile, Tiles } from '../../ui/Tiles';
import { useMembers } from '../farms/useMembers';
import { useOpenRecordForm } from './useOpenRecordForm';

type Props = {
  farmId: string;
  campaign: Campaign;
  /** The plots that the form opens on. */
  plotIds?: string[];
};

/** The "+", and the record types that it offers. */
export function AddMenu({ farmId, campaign, plotIds }: Props): ReactNode {
  const { t } = useWords();
  const { may } = useMembers(farmId);
  const [isOpen, setOpen] = useState(false);
  if (!may('write:records')) return null;

  return (
    <>
      <AddButton
        label={t('records.add')}
        disabled={campaign.status === 'closed'}
        onPress={() => setOpen(true)}
      />
      {isOpen && <AddSheet farmId={farmId} plotIds={plotIds} onClose={() => setOpen(false)} />}
    </>
  );
}

type SheetProps = Omit<Props, 'campaign'> & { onClose(): void };

export function AddSheet({ farmId, plotIds, onClose }: SheetProps): ReactNode {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const openForm = useOpenRecordForm();
  const { may } = useMembers(farmId);
  const [page, setPage] = useState<'everyday' | 'more'>('everyday');
  const plots = useFarmQuery(readActivePlots, farmId, useToday());
  const plantings = plots.flatMap((plot) => plot.plantings);
  const isAllGreenhouses =
    plots.length > 0 && plantings.every(({ cover }) => cover === 'greenhouse');
  const isAnyWatered = plantings.some(
    ({ irrigated, cover }) => irrigated || cover === 'greenhouse',
  );
  const unlikelyTypes: RecordType[] = isAllGreenhouses ? ['grazing'] : [];

  function closeAnd(go: () => void): () => void {
    return () => {
      onClose();
      go();
    };
  }

  const choiceOf = (type: RecordType) => ({
    ...recordLooks[type],
    title: t(`terms.recordTypes.${type}`),
    onPress: closeAnd(() => openForm(type, { farmId, plotIds })),
  });

  return (
    <>
      {page === 'everyday' && (
        <Sheet title={t('records.addTitle')} onClose={onClose}>
          {may('recommend') && (
            <Row
              icon="clipboard-text-outline"
              title={t('records.recommendation')}
              onPress={closeAnd(() => navigate('Recommend', { farmId }))}
            />
          )}
          <Tiles>
            {everydayTypes
              .filter((type) => !unlikelyTypes.includes(type))
              .map((type) => (
                <Tile key={type} {...choiceOf(type)} />
              ))}
            {isAnyWatered && (
              <Tile
                {...fertigationLook}
                title={t('fertigation.title')}
                onPress={closeAnd(() =>
                  navigate('RecordForm', { farmId, plotIds, type: 'fertigation' }),
                )}
              />
            )}
          </Tiles>
          <Divider />
          <Row
            icon="dots-horizontal"
            title={t('records.more')}
            subtitle={t('records.moreHint')}
            onPress={() => setPage('more')}
          />
        </Sheet>
      )}
      {page === 'more' && (
        <Sheet title={t('records.moreTitle')} onClose={onClose}>
          <Row
            icon="book-off-outline"
            accent={recordLooks.treatment.accent}
            title={t('records.outsideTreatment')}
            onPress={closeAnd(() => navigate('Treatment', { farmId, plotIds, outside: true }))}
          />
          {[...occasionalTypes, ...unlikelyTypes].map((type) => (
            <Row key={type} {...choiceOf(type)} />
          ))}
        </Sheet>
      )}
    </>
  );
}
