import { readWholeProduct } from '@notebook/catalogue/readCatalogue';
import { usesWithOtherDose } from '@notebook/domain/catalogue/jointUse';
import { appliesTo } from '@notebook/domain/catalogue/offers';
import { nameTargets, usesOf } from '@notebook/domain/records/lineTargets';
import { type ReactNode, useMemo, useState } from 'react';

import { useCatalogue } from '../catalogue/useCatalogue';
import { doseRangeText } from '../describe/limitWords';
import { joinParts } from '../describe/recordWords';
import { useWords } from '../i18n/useWords';
import { Button } from '../ui/Button';
import { optionsOf } from '../ui/fields/options';
import { OptionSheet } from '../ui/fields/OptionSheet';
import { Column, Wrap } from '../ui/layout';
import { Text } from '../ui/Text';
import type { LineDraft } from './lineDraft';
import type { Assistant } from './useAssistant';

type Props = { assistant: Assistant; line: LineDraft };

/** The product and its pests, each of which can be changed where the catalogue has others. */
export function LineHeading({ assistant, line }: Props): ReactNode {
  const words = useWords();
  const { t } = words;
  const { growing, move } = assistant;
  const { regNo, productName } = line;
  const catalogue = useCatalogue();
  const [isNaming, setNaming] = useState(false);

  const uses = usesOf(line);
  const unchecked = usesWithOtherDose(uses)
    .map(({ pest }) => pest)
    .join('; ');
  const isListed = line.origin.kind === 'catalogue';
  const product = useMemo(
    () => (catalogue && isListed ? readWholeProduct(catalogue.db, regNo) : null),
    [catalogue, isListed, regNo],
  );
  const names = product ? [...new Set([product.name, ...product.otherNames, productName])] : [];
  const hasOtherPests =
    uses.length > 1 ||
    product?.uses.some((use) => use.pest !== line.pest && appliesTo(use, growing));

  function rename(name: string): void {
    setNaming(false);
    move({ type: 'change-line', draft: { ...line, productName: name } });
  }

  return (
    <Column gap="tiny">
      <Text kind="title">{productName}</Text>
      <Text kind="small" tone="neutral">
        {uses.length > 1
          ? uses.map((use) => joinParts(use.pest, doseRangeText(use, words))).join('\n')
          : nameTargets(line)}
      </Text>
      {unchecked !== '' && (
        <Text kind="small" tone="warning">
          {t('lines.otherDose', { pests: unchecked })}
        </Text>
      )}
      <Wrap>
        {hasOtherPests && (
          <Button
            kind="plain"
            label={t('lines.changePests')}
            onPress={() => move({ type: 'choose-product', regNo, productName, isChange: true })}
          />
        )}
        {names.length > 1 && (
          <Button kind="plain" label={t('lines.otherName')} onPress={() => setNaming(true)} />
        )}
      </Wrap>
      {isNaming && (
        <OptionSheet
          title={t('lines.nameOnCan')}
          options={optionsOf(names, (name) => name)}
          value={productName}
          onPick={rename}
          onClose={() => setNaming(false)}
        />
      )}
    </Column>
  );
}
