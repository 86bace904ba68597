import type { Occasion } from '@notebook/domain/records/envelope';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useIsClosed } from '../../../components/farms/useIsClosed';
import { useMembers } from '../../../components/farms/useMembers';
import { useFarmQuery } from '../../../database/useLiveQuery';
import { joinParts } from '../../../describe/recordWords';
import {
  describeDeliveries,
  describeQuality,
  describeTicketNumber,
} from '../../../describe/ticketWords';
import { useWords } from '../../../i18n/useWords';
import { RowGroup } from '../../../ui/Card';
import { Row } from '../../../ui/Row';
import { Section } from '../../../ui/Section';
import { readTickets } from './readTickets';

type Props = Occasion & {
  farmId: string;
  /** The ticket that the screen is about, if it is saved. */
  shownId?: string;
};

/** The day's tickets, each a tap from its form, and the running totals by buyer. */
export function TicketLists({ farmId, date, plotIds, shownId }: Props): ReactNode {
  const words = useWords();
  const { t, format } = words;
  const navigation = useNavigation();
  const { ofDay, deliveries } = useFarmQuery(readTickets, farmId, { date, plotIds });
  const isClosed = useIsClosed(farmId, date);
  const { mayChange } = useMembers(farmId);
  const edit = (recordId: string) =>
    navigation.dispatch(StackActions.push('RecordForm', { farmId, type: 'harvest', recordId }));

  return (
    <>
      {ofDay.some(({ id }) => id !== shownId) && (
        <Section title={t('tickets.ofDay', { day: format.dayAndMonth(date) })}>
          <RowGroup>
            {ofDay.map((ticket) => (
              <Row
                key={ticket.id}
                title={joinParts(
                  format.exact(ticket.kg, 'kg'),
                  describeTicketNumber(ticket, words),
                )}
                subtitle={joinParts(ticket.buyer, describeQuality(ticket, words))}
                onPress={
                  isClosed || ticket.id === shownId || !mayChange('records', ticket)
                    ? undefined
                    : () => edit(ticket.id)
                }
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {deliveries.length > 0 && (
        <Section title={t('tickets.season')}>
          <RowGroup>
            {deliveries.map((total) => (
              <Row
                key={total.buyer}
                title={`${total.buyer || t('tickets.noBuyer')}: ${format.weighed(total.kg, 'kg')}`}
                subtitle={describeDeliveries(total, words)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
