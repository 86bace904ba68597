import { useNavigation } from '@react-navigation/native';

import { useUser } from '../../api/signedIn';
import { useLocalData } from '../../database/localData';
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

/** Asks once about every client's warnings, then saves. The draft stays while any client is left. */
export function useSaveClients<Shared>(
  job: JobForMany<Shared>,
  { ticked }: Clients,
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

  /** The agreed warnings by farm, or null to stay on the list. */
  async function agreeOnWarnings(): Promise<Map<string, Warning[]> | null> {
    const warned: (ClientProblems & { farmId: string })[] = [];
    const { stopped } = await longJob.run(
      ticked,
      ({ farmId, name, entry }) => {
        const { blocks, warnings } = reviewClient(local.db, farmId, entry.own, job);
        if (blocks.length === 0 && warnings.length > 0)
          warned.push({ farmId, name, problems: warnings });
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
    return isAgreed ? new Map(warned.map(({ farmId, problems }) => [farmId, problems])) : null;
  }

  async function saveAll(): Promise<boolean> {
    const agreed = await agreeOnWarnings();
    if (agreed === null) return false;

    const held: ClientProblems[] = [];
    const { done, stopped } = await longJob.run(
      ticked,
      ({ farmId, name, entry }) => {
        const consent = { userName, warnings: agreed.get(farmId) ?? [] };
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
