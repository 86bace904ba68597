import { countWordingOf } from '@notebook/domain/catalogue/countWording';
import { copiedUseOf } from '@notebook/domain/treatments/copiedUse';
import { matchesSearch } from '@notebook/domain/values/text';
import { type ReactNode, useState } from 'react';

import { useCatalogue } from '../catalogue/useCatalogue';
import { IntervalTags } from '../components/treatments/IntervalTags';
import { doseRangeText } from '../describe/limitWords';
import { joinParts } from '../describe/recordWords';
import { useWords } from '../i18n/useWords';
import { mostWithoutSearch } from '../ui/fields/OptionSheet';
import { SearchField } from '../ui/fields/SearchField';
import { Column } from '../ui/layout';
import { List } from '../ui/List';
import { Row } from '../ui/Row';
import { EmptyState } from '../ui/states';
import { Text } from '../ui/Text';
import { readLineChoices } from './lineChoices';
import type { LineDraft } from './lineDraft';
import { StepScreen } from './StepScreen';
import type { Assistant } from './useAssistant';

export function PestStep({ assistant, regNo }: { assistant: Assistant; regNo: string }): ReactNode {
  const { t } = useWords();
  const { growing, move } = assistant;
  const catalogue = useCatalogue();
  const [search, setSearch] = useState('');
  const choices = catalogue ? readLineChoices(catalogue, regNo, growing) : [];
  const hasTwin = (line: LineDraft) =>
    choices.some((other) => other !== line && other.pest === line.pest);

  return (
    <StepScreen assistant={assistant} scrolls={false}>
      <List
        data={choices.filter(({ pest }) => matchesSearch(pest, search))}
        renderItem={({ item }) => (
          <UseRow
            line={item}
            showsConditions={hasTwin(item)}
            onPress={() => move({ type: 'choose-line', draft: item })}
          />
        )}
        ListEmptyComponent={<EmptyState icon="magnify" title={t('common.nothingFound')} />}
        ListHeaderComponent={
          <Column padded gap="medium">
            <Text kind="title">
              {t('assistant.pestQuestion', { product: choices[0]?.productName ?? regNo })}
            </Text>
            {choices.length > mostWithoutSearch && (
              <SearchField label={t('assistant.searchPests')} value={search} onChange={setSearch} />
            )}
          </Column>
        }
      />
    </StepScreen>
  );
}

type UseProps = {
  line: LineDraft;
  /** Two uses against one pest can be told apart only by the label's words. */
  showsConditions: boolean;
  onPress(): void;
};

function UseRow({ line, showsConditions, onPress }: UseProps): ReactNode {
  const words = useWords();
  const copied = copiedUseOf(line);
  if (copied === null) return null;

  const { maxApps, label } = copied;
  const isYearly = countWordingOf(copied).mostInYear === maxApps;
  const per = words.t(`assistant.countedPer.${isYearly ? 'year' : 'cycle'}`);
  const applications =
    maxApps === null ? '' : words.t('assistant.mostApplications', { most: maxApps, per });

  return (
    <Row
      title={line.pest}
      subtitle={joinParts(doseRangeText(copied, words), applications)}
      onPress={onPress}
    >
      {showsConditions && (
        <Text kind="small">{joinParts(label.crop, label.method, label.conditions)}</Text>
      )}
      <IntervalTags {...line} />
    </Row>
  );
}
