export const microAtm = {};
