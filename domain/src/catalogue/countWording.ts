import { foldText } from '../values/text';
import type { AuthorisedUse, Label } from './release';

/** The part of a use that says how often it may be applied. */
export type Counts = Pick<AuthorisedUse, 'maxApps' | 'maxAppsPerCycle' | 'maxAppsPerYear'> & {
  label: Pick<Label, 'applications' | 'conditions'>;
};

/** What a label's words add to its count of applications, which always holds within a crop cycle. */
export type CountWording = {
  /** The most in a calendar year. Null where the label does not say "año" of its applications. */
  mostInYear: number | null;
  saysCycle: boolean;
};

const count = String.raw`\b(\d+|una?|dos|tres) (?:sol[oa] |unic[oa] )?(?:aplicacion(?:es)?|tratamientos?|vez|veces)`;
// "Cada dos años cuando..." holds only at some doses.
const aYear = String.raw`(?:/ ?|al |por |cada |por campana \()ano\b|anual|cada \w+ anos(?! (?:para )?cuando| si )`;
const yearlyCount = new RegExp(
  String.raw`${count} ?(?:${aYear})|maximos/ano:[^.]*?(\d+) tratamientos`,
  'g',
);
const numberWords: Partial<Record<string, number>> = { un: 1, una: 1, dos: 2, tres: 3 };

/** An older release or copy has no count by the cycle or the year, except in its words. */
export function countWordingOf(use: Counts): CountWording {
  const { mostInYear, saysCycle } = readWording(use);
  return {
    mostInYear: use.maxAppsPerYear ?? mostInYear,
    saysCycle: use.maxAppsPerCycle !== null || saysCycle,
  };
}

/** Most of the register's "año" and "ciclo" are of something else: "kg/ha y año", "trigo de ciclo largo". */
function readWording({ label, maxApps }: Counts): CountWording {
  const countInWords = label.applications.replace(/\d(?= ?(\/|al |por |cada ))/, '$& aplicaciones');
  const text = foldText(`${countInWords}. ${label.conditions}`);
  const stated = [...text.matchAll(yearlyCount)].map(
    ([, before = '', after]) => numberWords[before] ?? Number(after ?? before),
  );
  return {
    // A smaller figure than the use's own is for some crops or settings alone.
    mostInYear: stated.length > 0 && maxApps !== null ? Math.max(maxApps, ...stated) : null,
    saysCycle: /(\b(por|cada|y|un) |[/\d] ?)ciclo/.test(text),
  };
}
