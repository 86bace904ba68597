import type { Sourced } from '@notebook/domain/records/worksheet';
import type { ReactNode } from 'react';

import { useWords } from '../../../i18n/useWords';
import { Chip } from '../../../ui/Chip';
import { Wrap } from '../../../ui/layout';

type Props = {
  published: Sourced[];
  isChosen(figure: Sourced): boolean;
  onPick(figure: Sourced): void;
};

/** Each source's figure, to take with one tap. */
export function SourceChips({ published, isChosen, onPick }: Props): ReactNode {
  const { t, format } = useWords();
  if (published.length === 0) return null;
  return (
    <Wrap>
      {published.map((figure) => (
        <Chip
          key={figure.source}
          role="radio"
          label={`${t(`plan.sources.${figure.source}`)}: ${format.exact(figure.value)}`}
          selected={isChosen(figure)}
          onPress={() => onPick(figure)}
        />
      ))}
    </Wrap>
  );
}
