export const recharge = {};
