/** The parts of a line that there are, so that each can be written as `condition && text`. */
export function present(...parts: (string | false | 0 | undefined)[]): string[] {
  return parts.filter((part): part is string => Boolean(part));
}
