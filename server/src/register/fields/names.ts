const wordInCapitals =
  /(?<![\p{L}\d.[/])\p{Lu}{2,}(?![\p{L}\d\]])|(?<=\p{L}{2}\/)\p{Lu}{3,}|(?<= )Y(?= )/gu;
const smallWord = /^(DE|DEL|LA|LAS|LOS|EL|EN|Y|AND|OF)$/;

const substanceCode = /^(MCPA|MCPB|COS|OGA|CAS|ABE|IT|ANA|DSM|QRD|EG|UFC|CFU|CLU|UI)$/;
const strain = /((?<=\b(?:cepa|aislado) )[^),]*\d[^\s),]*|(?<=\bcepa )\p{Lu}+)/iu;

const companyCode = /^(\p{Lu}{2,3}|BASF|SEDQ|SARL|SPRL|BVBA|GMBH|EOOD)$/u;

/** `OXICLORURO DE COBRE` reads `Oxicloruro de cobre`. Codes and strains keep their capitals. */
export function tameSubstance(name: string): string {
  const parts = name.split(strain).map((part, index) => (index % 2 === 1 ? part : lowered(part)));
  return parts.join('').replace(/(?<=^[^\p{L}]*|\+ )\p{Ll}/gu, (letter) => letter.toUpperCase());
}

/** `COMERCIAL DEL SUR, S.A.` reads `Comercial del Sur, S.A.`. */
export function tameHolder(name: string): string {
  return name.replace(wordInCapitals, (word: string, position: number) => {
    if (smallWord.test(word)) return position === 0 ? capitalised(word) : word.toLowerCase();
    return companyCode.test(word) ? word : capitalised(word);
  });
}

function lowered(text: string): string {
  return text
    .replace(wordInCapitals, (word) => (substanceCode.test(word) ? word : word.toLowerCase()))
    .replace(/(?<=\ben )cu\b|(?<=-)al\b/g, capitalised);
}

function capitalised(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1).toLowerCase();
}
