export const adminHome = {
  backOffice: 'Back office',
  groups: {
    services: 'Services and agents',
    money: 'Money',
    company: 'Company',
  },
  setup: {
    title: 'Still to set up',
    partners: {
      title: 'Connect a partner',
      message: 'No service works until your engineer connects one.',
    },
    account: {
      title: 'Add where agents pay',
      message: "The company's UPI address or bank account.",
    },
    slabs: {
      title: 'Set the commission slabs',
      message: 'Agents earn nothing on: {{services}}',
    },
    supportPhone: {
      title: 'Add a support phone',
      message: 'People who cannot sign in call it.',
    },
    messaging: {
      title: 'Add a messaging link',
      message: 'Agents open it from Support.',
    },
    openingBalances: {
      title: 'Record opening balances',
      message: 'What the bank and each partner hold at the start.',
    },
  },
  notice: {
    title: 'Notice to agents',
    summary: "One message on every agent's Dashboard",
    current: 'Agents see this until {{time}}',
    text: 'Message',
    textHint:
      'Agents see it exactly as you type it. It replaces any earlier notice.',
    duration: 'Show it for',
    durations: {
      hours6: '6 hours',
      hours24: '1 day',
      hours72: '3 days',
      hours168: '7 days',
    },
    post: 'Post notice',
    remove: 'Remove notice',
  },
  pause: {
    message: 'Agents see your reason on their Dashboard.',
    bankDown: "The bank's server is down",
    maintenance: 'Maintenance, back soon',
  },
  newDistributor: 'New distributor',
  refusals: {
    coupon_agent_disabled:
      'This account is disabled. Enable it before you give it a coupon.',
  },
};
