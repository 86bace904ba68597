/** Who a passage of the conditions is written for. One written for both counts as professional. */
export type Audience = 'professional' | 'amateur';

const amateurs =
  /\bno[ -]prof(?:esional(?:es)?)?\b|amateur|aficionados?|jardineria (?:\w+ ){0,3}domestica|uso domestico/;
const professionals = /(?<!\bno[ -]|agraria )\bprof(?:esional(?:es)?)?\b|agricultores/;

const bracket = /\([^()]*\)/g;
const amateurClause = new RegExp(
  `(?<!profesional(?:es)? [yeo] (?:uso )?)(?:${amateurs.source}).*?(?=${professionals.source}| desde bbch|$)`,
  'g',
);

export function audienceOf(foldedText: string): Audience | null {
  if (professionals.test(foldedText)) return 'professional';
  return amateurs.test(foldedText) ? 'amateur' : null;
}

export function withoutAmateurRemarks(sentence: string): string {
  return sentence
    .replace(bracket, (remark) => (amateurs.test(remark) ? '' : remark))
    .replace(amateurClause, '')
    .replace(/ +/g, ' ');
}
