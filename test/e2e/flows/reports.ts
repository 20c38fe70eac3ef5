import {addDays, getIstMonth} from '@contract';
import {
  createEngineAt,
  RECHARGE,
  TRANSFER,
  WITHDRAWAL,
} from '@test/support/dated-transactions';

/** The previous IST month, which is complete whenever the tests run. */
export function getLastMonth() {
  const lastDay = addDays(`${getIstMonth(Date.now())}-01`, -1);
  const month = lastDay.slice(0, 7);
  return {month, firstDay: `${month}-01`, lastDay};
}

/** Last month: three successes (₹3,799) and one each of failed, reversed and pending. One success lies just outside each end. */
export async function createAgentWithHistory(server, options = {}) {
  const {month, firstDay, lastDay} = getLastMonth();
  const getEngine = istTime => createEngineAt(server, istTime);
  const beforeMonth = getEngine(`${addDays(firstDay, -1)}T23:59:59.999`);
  const midMonth = getEngine(`${month}-15T11:00`);
  const agent = await beforeMonth.createUser({
    balancePaise: 500_000,
    ...options,
  });

  await beforeMonth.execute(agent, RECHARGE);
  await getEngine(`${firstDay}T00:00`).execute(agent, TRANSFER);
  const reversed = await getEngine(`${month}-14T18:00`).execute(
    agent,
    TRANSFER,
  );
  await getEngine(`${month}-14T18:00`).reportCash(agent, reversed);
  await midMonth.acknowledge(
    agent,
    await midMonth.settle(reversed, 'reversed'),
  );
  await midMonth.reportCash(agent, await midMonth.execute(agent, WITHDRAWAL));
  await midMonth.execute(agent, {...WITHDRAWAL, status: 'failed'});
  await midMonth.execute(agent, {...RECHARGE, status: 'pending'});
  await midMonth.creditTopup(agent, 200_000);
  await getEngine(`${lastDay}T23:59:59.999`).execute(agent, RECHARGE);
  await getEngine(`${addDays(lastDay, 1)}T00:00`).execute(agent, WITHDRAWAL);
  return agent;
}

export async function pickDay(app, label, day) {
  await app.tap(new RegExp(`^${label}:`));
  await app.page.locator('input[type=date]').fill(day);
  await app.page.getByRole('button', {name: 'Done'}).click();
}
