import { farmsOwnRoles } from '@notebook/domain/access/farmsOwnRoles';
import { messageShape } from '@notebook/domain/messages/message';
import { shorten } from '@notebook/domain/values/text';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { useLocalData } from '../../database/localData';
import { saveRow } from '../../database/saveRow';
import { SheetForm } from '../../forms/SheetForm';
import { useWords } from '../../i18n/useWords';
import type { Sighting } from '../../routes';
import { Button } from '../../ui/Button';
import { SwitchField } from '../../ui/fields/SwitchField';
import { TextField } from '../../ui/fields/TextField';
import { SideBySide } from '../../ui/layout';
import { useOverlays } from '../../ui/Overlays';
import { Sheet } from '../../ui/Sheet';
import { useSentWords } from '../sync/useSentWords';
import { useMembers } from './useMembers';

const longestSubject = 100;
const replyShape = messageShape.omit('sentAt');

type Props = {
  farmId: string;
  sighting: Sighting;
  /** The incident or the count in a few words, which a reply opens with. */
  subject: string;
};

/** What an advisor can do about an incident or a trap. Nobody else sees it. */
export function AdvisorAnswers({ farmId, sighting, subject }: Props): ReactNode {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const { userId } = useLocalData();
  const { members, may } = useMembers(farmId);
  const [isReplying, setReplying] = useState(false);
  if (!may('recommend')) return null;

  const hasReader = members.some(
    (member) => member.userId !== userId && farmsOwnRoles.includes(member.role),
  );
  return (
    <>
      <SideBySide>
        {hasReader && <Button label={t('followUp.reply')} onPress={() => setReplying(true)} />}
        <Button
          label={t('farms.recommend')}
          onPress={() => navigate('Recommend', { farmId, ...sighting })}
        />
      </SideBySide>
      {isReplying && (
        <ReplySheet farmId={farmId} subject={subject} onClose={() => setReplying(false)} />
      )}
    </>
  );
}

function ReplySheet({
  farmId,
  subject,
  onClose,
}: Omit<Props, 'sighting'> & { onClose(): void }): ReactNode {
  const { t } = useWords();
  const local = useLocalData();
  const { toast } = useOverlays();
  const sentWords = useSentWords();
  const about = t('followUp.about', { subject: shorten(subject, longestSubject) });
  const withSubject = replyShape.pipe(
    (reply) => ({ ...reply, text: `${about}\n\n${reply.text}` }),
    replyShape,
  );

  function send(reply: typeof replyShape.infer): void {
    const body = { ...reply, sentAt: local.clock.now().toISOString() };
    saveRow(local, 'messages', { farmId, body });
    toast(sentWords(1));
    onClose();
  }

  return (
    <Sheet title={t('followUp.reply')} onClose={onClose}>
      <SheetForm<typeof replyShape.infer>
        initial={{ text: '', isAlert: true }}
        shape={withSubject}
        submitLabel={t('messages.send')}
        onValid={send}
      >
        {(form) => (
          <>
            <TextField multiline label={about} {...form.field('text')} />
            <SwitchField label={t('messages.asAlert')} {...form.field('isAlert')} />
          </>
        )}
      </SheetForm>
    </Sheet>
  );
}
