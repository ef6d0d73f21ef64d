export const mosque = {};
