import {buildCardWithdrawalInput} from '@dev/seed/micro-atm.seed';

export const AUTHORIZED = {
  status: 'pending',
  decision: null,
  partnerStatus: 'pending',
  balancePaise: 0,
};
export const CONFIRMED = {
  status: 'success',
  decision: 'confirm',
  partnerStatus: 'success',
  balancePaise: 100_320,
};
export const REVERSED = {
  status: 'failed',
  decision: 'reverse',
  partnerStatus: 'reversed',
  balancePaise: 0,
};

/** Gives each test an agent with an empty wallet, and the steps of one ₹1,000 Micro ATM withdrawal. */
export function setUpCardWithdrawal(server) {
  const withdrawal = {};
  beforeEach(async () => {
    const [agent] = await Promise.all([
      server.createUser(),
      server.seedSlabs(),
    ]);
    Object.assign(withdrawal, {agent, input: buildCardWithdrawalInput()});
  });

  return {
    withdrawal,
    authorizeWithdrawal: (overrides = {}) =>
      withdrawal.agent.call('matmTxn', {...withdrawal.input, ...overrides}),
    sendCardAnswer: (answer, caller = withdrawal.agent) =>
      caller.call('finishMatmTxn', {
        client_ref: withdrawal.input.client_ref,
        card_answer: answer,
      }),
    async readState() {
      const {agent} = withdrawal;
      const [transaction] = await server.listTransactions(agent);
      const [partnerRecord] = await server.listPartnerRecords(agent);
      return {
        status: transaction.status,
        decision: transaction.card_decision,
        partnerStatus: partnerRecord?.status,
        balancePaise: await server.readBalance(agent),
      };
    },
  };
}
