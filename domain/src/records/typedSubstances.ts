/** A comma also writes a decimal, "2,4-D" and a micro-organism's strain, and a slash a unit. */
const separators =
  /[+;]|,(?!\d| *(?:cepa|aislado|subsp|var)\b)|(?<![\d\s]m?g|\bp)\/|\s(?:y|e|con|and|with|-)\s/i;
const asides = /\([^)]*\)|\[[^\]]*\]/g;
const strength = /\d+(?:[.,]\d+)? *(?:%|m?g\/(?:l|kg|difusor|trampa)\b)/i;
/** Nothing but a formulation's codes, such as "WG" or "P/P". */
const onlyCodes = /^(?:\b[a-z]{1,2}\b|\W)*$/i;

/** Each substance of a text such as "Folpet 30% + oxicloruro de cobre 16%", with its strength. */
export function splitSubstances(typed: string): string[] {
  return typed.split(separators);
}

/** The same with nothing but their names. */
export function substanceNamesIn(typed: string): string[] {
  return splitSubstances(typed.replace(asides, ' '))
    .flatMap((substance) => substance.split(strength))
    .map((name) => name.trim())
    .filter((name) => !onlyCodes.test(name));
}
