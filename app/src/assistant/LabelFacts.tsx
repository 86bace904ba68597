import { readProduct } from '@notebook/catalogue/readCatalogue';
import { cropName } from '@notebook/domain/crops/crops';
import { allowancesOf } from '@notebook/domain/treatments/applications';
import { type ChosenUse, copiedUseOf } from '@notebook/domain/treatments/copiedUse';
import type { Surroundings } from '@notebook/domain/treatments/surroundings';
import type { ReactNode } from 'react';

import { useCatalogue } from '../catalogue/useCatalogue';
import { applicationText, furtherLimitsOf, mostApplicationsText } from '../describe/limitFacts';
import { safetyText } from '../describe/limitWords';
import { describeAmount, fact, joinParts } from '../describe/recordWords';
import { listCrops } from '../describe/treatmentWords';
import { useAttempt } from '../forms/useAttempt';
import { useWords } from '../i18n/useWords';
import { useServices } from '../services/services';
import { Button } from '../ui/Button';
import { Facts } from '../ui/Facts';
import { Section } from '../ui/Section';

const labelFields = [
  'conditions',
  'dose',
  'safetyInterval',
  'applications',
  'interval',
  'sprayVolume',
  'stage',
  'method',
  'crop',
] as const;

type Props = {
  line: ChosenUse;
  around: Surroundings;
  /** Those that the use is for, where the crops of a pass differ. */
  crops?: string[];
  /** What holds for the whole product is said once. */
  showsProduct?: boolean;
};

/** A use's limits as they were read, and then the register's own words, which have the last say. */
export function LabelFacts({ line, around, crops = [], showsProduct = true }: Props): ReactNode {
  const words = useWords();
  const { t } = words;
  const copied = copiedUseOf(line);
  if (copied === null) return null;

  const [tightest] = allowancesOf(line, around);
  const applications = tightest
    ? applicationText(tightest, words)
    : mostApplicationsText(copied, words);
  const limits = [
    fact(
      t('assistant.labelFields.crop'),
      crops.map((crop) => cropName(crop, words.language)).join(', '),
    ),
    fact(t('treatments.safetyInterval'), safetyText(line.safetyDays, words)),
    fact(t('assistant.applications'), applications),
    fact(t('treatments.outside.livestockDays'), describeAmount(line.grazingDays, undefined, words)),
    ...furtherLimitsOf(copied, words),
  ];

  return (
    <>
      <Facts facts={limits} />
      <Section title={joinParts(t('assistant.label'), listCrops(crops, words))}>
        <Facts
          facts={labelFields.map((name) =>
            fact(t(`assistant.labelFields.${name}`), copied.label[name]),
          )}
        />
        {showsProduct && <ProductConditions regNo={line.regNo} />}
      </Section>
    </>
  );
}

function ProductConditions({ regNo }: { regNo: string }): ReactNode {
  const { t } = useWords();
  const { links } = useServices();
  const attempt = useAttempt();
  const catalogue = useCatalogue();
  const { conditions, sheetUrl } = (catalogue && readProduct(catalogue.db, regNo)) ?? {};

  return (
    <>
      <Facts facts={[fact(t('assistant.generalConditions'), conditions ?? null)]} />
      {sheetUrl && (
        <Button
          icon="open-in-new"
          label={t('assistant.sheet')}
          onPress={() => attempt(() => links.openInBrowser(sheetUrl))}
        />
      )}
    </>
  );
}
