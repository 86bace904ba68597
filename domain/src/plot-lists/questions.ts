import type { AskedMeaning, Question } from './listReading';

/** `key` tells apart questions that read alike, such as the areas of two plots of one name. */
export type Asked<Meant = AskedMeaning> = Partial<
  Omit<Question, 'id' | 'meaning' | 'answer' | 'isUnderstood'>
> & { meaning: Meant; key?: string; reading?: string };

/** Gives the answer's value, or null. `readAnswer` gives undefined for an answer that will not do. */
export type Ask<Meant = AskedMeaning> = <Value>(
  asked: Asked<Meant>,
  readAnswer: (answer: string) => Value | undefined,
) => Value | null;

/** Gathers a list's questions, each once, and answers those that the user has. */
export class Questions<Meant = AskedMeaning> {
  private readonly byId = new Map<string, Question<Meant>>();

  constructor(private readonly answers: Record<string, string>) {}

  get all(): Question<Meant>[] {
    return [...this.byId.values()];
  }

  /** The ids of the questions left open are added to `openIds`. */
  askerFor(openIds: string[]): Ask<Meant> {
    return ({ key, reading, ...asked }, readAnswer) => {
      const { meaning, heading = '', text = '', about = '', canBeBlank = false } = asked;
      const id = [meaning, key ?? `${heading}|${about}`, text.toLowerCase()].join('|');
      const given = this.answers[id] ?? reading;
      const value = given === '' && canBeBlank ? null : given ? readAnswer(given) : undefined;

      if (value === undefined && !openIds.includes(id)) openIds.push(id);
      if (!this.byId.has(id)) {
        const answer = value === undefined ? null : (given ?? null);
        const isUnderstood = reading !== undefined;
        const details = { heading, text, about, canBeBlank, answer, isUnderstood };
        this.byId.set(id, { id, choices: [], ...asked, ...details });
      }
      return value ?? null;
    };
  }
}
