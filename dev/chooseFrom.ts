/** The names given on a command line, or all when none is. An unknown one ends the command. */
export function chooseFrom<Name extends string>(known: readonly Name[], asked: string[]): Name[] {
  const unknown = asked.find((word) => !known.some((name) => name === word));
  if (unknown !== undefined) {
    console.error(`There is no "${unknown}". Choose from: ${known.join(', ')}`);
    process.exit(1);
  }
  return known.filter((name) => asked.length === 0 || asked.includes(name));
}
