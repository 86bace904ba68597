import type { Plot } from '@notebook/domain/farms/plot';
import type { ReactNode } from 'react';

import { useWords } from '../../i18n/useWords';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { headlineOfEntry, textOf } from './checkWords';
import type { Entry } from './sections';

type Props = { entry: Entry; plots: Plot[]; onPress(): void };

export function FindingRow({ entry, plots, onPress }: Props): ReactNode {
  const words = useWords();
  const text = textOf(entry, plots, words);

  return (
    <Row {...headlineOfEntry(entry, words)} onPress={onPress}>
      {text !== '' && <Text kind="small">{text}</Text>}
    </Row>
  );
}
