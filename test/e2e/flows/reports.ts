import {addDays, getIstMonth} from '@contract';
import {
  createEngineAt,
  RECHARGE,
  TRANSFER,
  WITHDRAWAL,
} from '@test/support/dated-transactions';

// The previous IST month is complete whenever the tests run.
const LAST_DAY = addDays(`${getIstMonth(Date.now())}-01`, -1);
export const MONTH = LAST_DAY.slice(0, 7);
export const FIRST_DAY = `${MONTH}-01`;

/** In `MONTH`: three successes (₹3,799) and one each of failed, reversed and pending. One success lies just outside each end. */
export async function createAgentWithHistory(server, options = {}) {
  const getEngine = istTime => createEngineAt(server, istTime);
  const beforeMonth = getEngine(`${addDays(FIRST_DAY, -1)}T23:59:59.999`);
  const midMonth = getEngine(`${MONTH}-15T11:00`);
  const agent = await beforeMonth.createUser({
    balancePaise: 500_000,
    ...options,
  });

  await beforeMonth.execute(agent, RECHARGE);
  await getEngine(`${FIRST_DAY}T00:00`).execute(agent, TRANSFER);
  const reversed = await getEngine(`${MONTH}-14T18:00`).execute(
    agent,
    TRANSFER,
  );
  await getEngine(`${MONTH}-14T18:00`).reportCash(agent, reversed);
  await midMonth.acknowledge(
    agent,
    await midMonth.settle(reversed, 'reversed'),
  );
  await midMonth.reportCash(agent, await midMonth.execute(agent, WITHDRAWAL));
  await midMonth.execute(agent, {...WITHDRAWAL, status: 'failed'});
  await midMonth.execute(agent, {...RECHARGE, status: 'pending'});
  await midMonth.creditTopup(agent, 200_000);
  await getEngine(`${LAST_DAY}T23:59:59.999`).execute(agent, RECHARGE);
  await getEngine(`${addDays(LAST_DAY, 1)}T00:00`).execute(agent, WITHDRAWAL);
  return agent;
}

export async function pickDay(app, label, day) {
  await app.tap(new RegExp(`^${label}:`));
  await app.page.locator('input[type=date]').fill(day);
  await app.page.getByRole('button', {name: 'Done'}).click();
}
