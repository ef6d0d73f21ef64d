// Latin words that may stand on a page in any language.
const NAMES = `
`;

const KNOWN = new Set(NAMES.split(/\s+/));

export const isName = (word) => KNOWN.has(word);
