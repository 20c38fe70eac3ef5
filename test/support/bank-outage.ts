import {buildWithdrawalInput} from '@dev/seed/aeps.seed';

/** Makes one State Bank of India withdrawal at a new shop for each of `outcomes`, and sums the banks' health. */
export async function recordBankOutcomes(server, outcomes) {
  const agent = await server.createUser();
  for (const outcome of outcomes) {
    await server.setPartnerSwitch(agent, 'next_aeps_outcome', outcome);
    await agent.call('aepsTxn', buildWithdrawalInput());
  }
  await server.runJob('sumBankHealth');
}
