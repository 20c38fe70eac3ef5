export const downline = {};
