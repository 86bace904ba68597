import type { FiledPaper } from '@notebook/domain/papers/papersOf';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { describePaper, namePaper } from '../../describe/paperWords';
import { useWords } from '../../i18n/useWords';
import { Row } from '../../ui/Row';
import { useMembers } from '../farms/useMembers';

/** On its subject's own page, it is not named after that subject. */
export function PaperRow({
  paper,
  onSubject = false,
}: {
  paper: FiledPaper;
  onSubject?: boolean;
}): ReactNode {
  const words = useWords();
  const { navigate } = useNavigation();
  const { mayOpen } = useMembers(paper.farmId);

  return (
    <Row
      icon={mayOpen(paper) ? 'file-document-outline' : 'file-lock-outline'}
      title={namePaper(onSubject ? { ...paper, attachedTo: null } : paper, words)}
      subtitle={describePaper(paper, words)}
      onPress={() => navigate('Paper', { farmId: paper.farmId, paperId: paper.id })}
    />
  );
}
