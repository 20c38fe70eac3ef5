export const hold = {
  title: 'The company has put your account on hold',
  message:
    'Services and Move to bank are stopped for now. Your money stays in your wallet, and pending transactions still finish.',
  refusals: {
    account_on_hold: 'The company has put your account on hold. Ask support.',
  },
};
