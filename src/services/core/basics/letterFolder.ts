/** Makes a function that writes each letter of a group as the group's key. */
export function letterFolder(groups: Record<string, string>): (text: string) => string {
  const plainOf = new Map(
    Object.entries(groups).flatMap(([plain, others]) =>
      [...others].map((other) => [other, plain] as const),
    ),
  );
  const pattern = new RegExp(`[${[...plainOf.keys()].join('')}]`, 'g');
  return (text) => text.replace(pattern, (letter) => plainOf.get(letter) ?? letter);
}
