import type { Language, Translated } from '../values/language';
import { findCrop, type ScaleId } from './crops';
import { cereals, general, maize, potato, rice, sunflower } from './scales/arable';
import type { Scale } from './scales/scale';
import { cucurbits, leafyVegetables, solanaceousFruit } from './scales/vegetables';
import { citrus, olive, pomeFruit, stoneFruit, vine } from './scales/woody';

/** A growth stage, by its two-digit BBCH code. */
type Stage = { code: string; label: Translated };

const scales: Record<ScaleId, Scale> = {
  general,
  cereals,
  maize,
  rice,
  sunflower,
  vine,
  olive,
  citrus,
  'stone-fruit': stoneFruit,
  'pome-fruit': pomeFruit,
  potato,
  'solanaceous-fruit': solanaceousFruit,
  cucurbits,
  'leafy-vegetables': leafyVegetables,
};

/** The stages that can be told apart in the field, in order. A crop with no scale gets the general. */
export function stagesOf(cropId: string): Stage[] {
  const scale = scales[findCrop(cropId)?.scale ?? 'general'];
  return scale.map(([code, es, en]) => ({ code, label: { es, en } }));
}

/** Null for a code that the crop's scale lacks. */
export function stageLabel(cropId: string, code: string, language: Language): string | null {
  return stagesOf(cropId).find((stage) => stage.code === code)?.label[language] ?? null;
}

/** A recorded stage's label, for a reader whose language may not be its author's. */
export function translateStage(
  recorded: { stageCode: string; stageLabel: string },
  language: Language,
): string {
  for (const scale of Object.values(scales)) {
    for (const [code, es, en] of scale) {
      if (code === recorded.stageCode && [es, en].includes(recorded.stageLabel))
        return { es, en }[language];
    }
  }
  return recorded.stageLabel;
}
