import type { InviteRequest } from '@notebook/domain/api/invites';
import type { Farm } from '@notebook/domain/farms/farm';
import { dayOf } from '@notebook/domain/values/day';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { useWords } from '../../i18n/useWords';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Sheet } from '../../ui/Sheet';
import { InviteCode } from './InviteCode';
import { InviteFailure } from './InviteFailure';
import { LastDaySheet } from './LastDaySheet';
import { useInvites } from './useInvites';

/** The owner's ways to let someone in, and the codes that nobody has used yet. */
export function Invites({ farm }: { farm: Farm }): ReactNode {
  const { t, format } = useWords();
  const { navigate } = useNavigation();
  const invites = useInvites(farm.id);
  const [shownCode, setShownCode] = useState<string | null>(null);
  const [isAskingDay, setAskingDay] = useState(false);

  const listed = invites.open.filter(({ kind }) => kind !== 'hand-over');
  const shown = listed.find(({ code }) => code === shownCode);
  const isHandingOver = listed.length < invites.open.length;
  const openHandOver = () => navigate('HandOver', { farmId: farm.id });

  function invite(terms: InviteRequest): void {
    // A code that is listed may be in someone's hands already, and works only once.
    const another = listed.some(({ kind }) => kind === terms.kind);
    invites.ask({ ...terms, another }, ({ code }) => setShownCode(code));
  }

  const buttonFor = (kind: 'advisor' | 'worker' | 'guest') => ({
    label: t(`access.invites.${kind}`),
    busy: invites.asked?.kind === kind,
    disabled: invites.asked !== null,
    onPress: () => (kind === 'guest' ? setAskingDay(true) : invite({ kind })),
  });

  return (
    <>
      {shown === undefined && <InviteFailure error={invites.error} />}
      <Column gap="small">
        <Button kind="main" {...buttonFor('advisor')} />
        <Button {...buttonFor('worker')} />
        <Button {...buttonFor('guest')} />
      </Column>
      {listed.length > 0 && (
        <Section title={t('access.unusedCodes')}>
          <RowGroup>
            {listed.map(({ code, kind, expiresAt }) => (
              <Row
                key={code}
                title={t(`access.codes.${kind}`)}
                subtitle={t('access.codeUntil', {
                  code,
                  day: format.dayAndMonth(dayOf(new Date(expiresAt))),
                })}
                onPress={() => setShownCode(code)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {isHandingOver ? (
        <Notice
          tone="warning"
          title={t('access.handOver.waiting')}
          text={t('access.codeHints.hand-over')}
          actions={[{ label: t('access.handOver.see'), onPress: openHandOver }]}
        />
      ) : (
        <Button kind="plain" danger label={t('access.handOver.title')} onPress={openHandOver} />
      )}

      {isAskingDay && (
        <LastDaySheet
          title={t('access.invites.guest')}
          submitLabel={t('access.makeCode')}
          onChoose={(until) => invite({ kind: 'guest', until })}
          onClose={() => setAskingDay(false)}
        />
      )}
      {shown && (
        <Sheet title={t(`access.codes.${shown.kind}`)} onClose={() => setShownCode(null)}>
          <Column padded>
            <InviteFailure error={invites.error} />
            <InviteCode
              farmName={farm.name}
              invite={shown}
              isCancelling={invites.isCancelling}
              onCancel={() => invites.cancel(shown)}
            />
          </Column>
        </Sheet>
      )}
    </>
  );
}
