export const pan = {};
