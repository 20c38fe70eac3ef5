import {
  createKycApproval,
  DAY_MS,
  getBalanceLevel,
  type ImportedAgent,
  type User,
} from '@contract';
import {createAccount} from '@server/access/accounts';
import {claimPan} from '@server/access/agent-pans';
import {recordAudit} from '@server/access/audit';
import type {CallContext, Handler} from '@server/access/handlers';
import {issueReferralCode} from '@server/access/referral-codes';
import {Refusal} from '@server/core/refusal';
import {runBatch} from '@server/core/run-batch';
import {usersCollection} from '@server/db/collections';
import type {Commit} from '@server/db/commit';
import {postOpeningBalance} from '@server/money/journal/opening-balance';

import {fetchByField} from '../fetch-by-field';
import {getAgentImportRef} from './agent-imports';

const CONCURRENCY = 10;

/** Longer than a single invitation, because a whole network has to be told. */
const INVITATION_LIFETIME_MS = 30 * DAY_MS;

export function isActiveDistributor({role, status}: User): boolean {
  return role === 'distributor' && status === 'active';
}

function findParentId(
  {role, distributor_mobile}: ImportedAgent,
  distributors: User[],
): string | null {
  if (distributor_mobile === null) return null;
  if (role === 'distributor') throw new Refusal('agent_distributor_nested');
  const parent = distributors.find(({mobile}) => mobile === distributor_mobile);
  if (!parent) throw new Refusal('agent_distributor_unknown');
  return parent.id;
}

/** Approves and credits `user` in the commit that creates them, so no crash can separate the two. */
async function completeAccount(
  context: CallContext,
  commit: Commit,
  user: User,
  openingPaise: number,
): Promise<void> {
  const importRef = getAgentImportRef(context, user.pan);
  if (await commit.get(importRef)) throw new Refusal('agent_import_busy');
  commit.set(importRef, {opening_paise: openingPaise});

  await claimPan(commit, context.secrets, user, context.caller);
  commit.update(usersCollection(commit.db).doc(user.id), {
    is_imported: true,
    kyc_status: 'approved',
    kyc_decided_by_role: 'admin',
    kyc_approval: createKycApproval(user, commit.now),
    activation: {
      kind: 'invitation',
      expires_at: commit.now + INVITATION_LIFETIME_MS,
    },
    referral_code:
      user.role === 'distributor' ? issueReferralCode(commit, user.id) : null,
    balance_level: getBalanceLevel(openingPaise),
  });
  await postOpeningBalance(commit, user.id, openingPaise);
  recordAudit(commit, {
    actor_id: context.caller.id,
    action: 'importAgents',
    user_id: user.id,
    details: {wallet_change_paise: openingPaise},
  });
}

async function importAgent(
  context: CallContext,
  agent: ImportedAgent,
  distributors: User[],
): Promise<void> {
  const {role, distributor_mobile, opening_paise, ...details} = agent;
  const imported = (await getAgentImportRef(context, agent.pan).get()).data();
  if (imported?.opening_paise === opening_paise) return;
  if (imported)
    throw new Refusal('agent_balance_changed', {
      imported_paise: imported.opening_paise,
    });

  try {
    await createAccount(context, {
      details,
      role,
      parentId: findParentId(agent, distributors),
      onCreate: (commit, user) =>
        completeAccount(context, commit, user, opening_paise),
    });
  } catch (error) {
    // The dry run found the mobile free, so a concurrent or crashed run holds its lease.
    if (error instanceof Refusal && error.reason === 'mobile_taken')
      throw new Refusal('agent_import_busy');
    throw error;
  }
}

export const importAgents: Handler<'importAgents'> = async (
  context,
  {agents},
) => {
  const parents = await fetchByField(
    usersCollection(context.db),
    'mobile',
    agents.map(agent => agent.distributor_mobile),
  );
  const distributors = parents.filter(isActiveDistributor);
  return runBatch(agents, agent => importAgent(context, agent, distributors), {
    concurrency: CONCURRENCY,
  });
};
