import type { RecordBody } from '@notebook/domain/records/record';
import { useNavigation } from '@react-navigation/native';

import { useUser } from '../../api/signedIn';
import { useLocalData } from '../../database/localData';
import { idOfNew } from '../../database/saveRecord';
import type { Draft } from '../../forms/useDraft';
import { useLongJob } from '../../forms/useLongJob';
import { useSaveOnce } from '../../forms/useSaveOnce';
import type { Warning } from '../../forms/useWarnings';
import { useWords } from '../../i18n/useWords';
import { useOverlays } from '../../ui/Overlays';
import type { ClientsDraft, JobForMany } from './jobForMany';
import { type ClientProblems, listProblems } from './listProblems';
import { reviewClient } from './reviewClient';
import { saveClient } from './saveClient';
import type { Clients } from './useClients';

type Options = {
  draft: Pick<Draft<ClientsDraft>, 'finish'>;
  /** Runs in the client's own transaction. */
  saveMore?(farmId: string, recordIds: string[]): void;
};

type Agreed = { warnings: Warning[]; body: RecordBody | undefined };

/** Asks once about every client's warnings, then saves. The draft stays while any client is left. */
export function useSaveClients<Shared>(
  job: JobForMany<Shared>,
  { ticked, reserveIds }: Clients,
  { draft, saveMore }: Options,
): () => Promise<void> {
  const words = useWords();
  const { t } = words;
  const local = useLocalData();
  const userName = useUser().displayName;
  const navigation = useNavigation();
  const { confirm, toast } = useOverlays();
  const longJob = useLongJob();
  const saveOnce = useSaveOnce();

  /** What was agreed to by farm, or null to stay on the list. */
  async function agreeOnWarnings(): Promise<Map<string, Agreed> | null> {
    const agreed = new Map<string, Agreed>();
    const warned: ClientProblems[] = [];
    const { stopped } = await longJob.run(
      ticked,
      ({ farmId, name, entry }) => {
        const { parts, blocks, warnings } = reviewClient(local.db, farmId, entry.own, job);
        if (blocks.length > 0) return;
        agreed.set(farmId, { warnings, body: parts[0]?.body });
        if (warnings.length > 0) warned.push({ name, problems: warnings });
      },
      { title: t('forMany.checking') },
    );
    if (stopped) return null;

    const isAgreed =
      warned.length === 0 ||
      (await confirm({
        title: t('forMany.warned', { count: warned.length }),
        text: listProblems(warned, words),
        agreeLabel: t('records.saveAnyway'),
      }));
    return isAgreed ? agreed : null;
  }

  async function saveAll(): Promise<boolean> {
    const agreed = await agreeOnWarnings();
    if (agreed === null) return false;

    // One that applies a recommendation has the id that the farmer's phone would give it.
    const reserved = reserveIds((farmId) => {
      const body = agreed.get(farmId)?.body;
      return body && idOfNew(local.db, body);
    });

    const held: ClientProblems[] = [];
    const { done, stopped } = await longJob.run(
      reserved,
      ({ farmId, name, entry }) => {
        const consent = { userName, warnings: agreed.get(farmId)?.warnings ?? [] };
        const { recordIds, heldBy } = saveClient(local, entry, job, consent);
        if (heldBy.length > 0) held.push({ name, problems: heldBy });
        else saveMore?.(farmId, recordIds);
      },
      { title: t('forMany.saving') },
    );

    const count = done - held.length;
    if (count > 0) toast(t('forMany.saved', { count }));
    if (held.length > 0) {
      const text = `${listProblems(held, words)}\n\n${t('forMany.heldHint')}`;
      void confirm({ title: t('forMany.held', { count: held.length }), text });
    }
    if (stopped || held.length > 0) return false;

    draft.finish();
    navigation.goBack();
    return true;
  }

  return () => saveOnce(saveAll);
}
