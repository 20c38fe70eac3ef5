export const adminHold = {
  states: {true: 'On hold', false: 'No hold'},
  set: {
    title: 'Put on hold',
    message:
      'Their services, payouts and payments to other agents stop. They can still sign in and use Support, and pending transactions settle. Only admins see the reason.',
  },
  lift: {
    title: 'Lift the hold',
    message: 'Their services and payouts work again at once.',
  },
};
