const letters = 'ABCDEFGHIJKLMNÑOPQRSTUVWXYZ';
const weights = [13, 15, 12, 5, 4, 17, 9, 21, 3, 7, 1];
const controlLetters = 'MQWERTYUIOPASDFGHJKLBZX';

/** Two halves of seven characters name the parcel, four the property, and a letter checks each half. */
export function isCadastralReference(reference: string): boolean {
  if (!/^[0-9A-ZÑ]{18}[A-Z]{2}$/.test(reference)) return false;

  const property = reference.slice(14, 18);
  const first = controlLetterOf(reference.slice(0, 7) + property);
  const second = controlLetterOf(reference.slice(7, 14) + property);
  return reference.endsWith(first + second);
}

function controlLetterOf(characters: string): string {
  const total = weights.reduce(
    (sum, weight, index) => sum + weight * valueOf(characters.charAt(index)),
    0,
  );
  return controlLetters.charAt(total % controlLetters.length);
}

function valueOf(character: string): number {
  return /\d/.test(character) ? Number(character) : letters.indexOf(character) + 1;
}
