export const devotions = {};
