import {
  type Account,
  COMPANY_ACCOUNTS,
  type CompanyEntry,
  type CompanyEntryKind,
  istDay,
} from '@contract';
import {recordAudit} from '@server/access/audit';
import type {Handler} from '@server/access/handlers';
import {Refusal} from '@server/core/refusal';
import {confirmRepeat} from '@server/core/repeated-request';
import {commitAtomically} from '@server/db/commit-atomically';
import {companyEntriesCollection} from '@server/db/company.collections';
import {fetchPartnerIds} from '@server/money/books/partner-ids';
import {
  createLeg,
  getLegDifference,
  type PlannedLeg,
} from '@server/money/journal/legs';
import {postJournal} from '@server/money/journal/post-journal';

const {bank, gstPaid, opening, other, taxWithheld} = COMPANY_ACCOUNTS;

export function getEntryLeg({
  kind,
  partner_id,
  amount_paise,
}: CompanyEntry): PlannedLeg {
  const holder: Account = partner_id ? `partner:${partner_id}` : bank;
  const accountsByKind: Record<
    CompanyEntryKind,
    [debit: Account, credit: Account]
  > = {
    opening_balance: [holder, opening],
    bank_to_partner: [holder, bank],
    partner_to_bank: [bank, holder],
    tds_paid: [taxWithheld, bank],
    gst_paid: [gstPaid, bank],
    other_in: [holder, other],
    other_out: [other, holder],
  };
  return createLeg(...accountsByKind[kind], amount_paise, 'adjustment');
}

function getAuditDetails({kind, partner_id, amount_paise, day}: CompanyEntry) {
  return {entry_kind: kind, amount_paise, day, ...(partner_id && {partner_id})};
}

export const recordCompanyEntry: Handler<'recordCompanyEntry'> = async (
  context,
  {client_ref, kind, partner_id, amount_paise, day, reason},
) => {
  const {caller, clock, db} = context;
  if (day > istDay(clock.now()))
    throw new Refusal('invalid_input', {
      field: 'day',
      code: 'entry_day_future',
    });
  if (partner_id && !(await fetchPartnerIds(context)).includes(partner_id))
    throw new Refusal('invalid_input', {
      field: 'partner_id',
      code: 'not_in_list',
    });

  const ref = companyEntriesCollection(db).doc(`${caller.id}_${client_ref}`);
  const requestFields = {kind, partner_id, amount_paise, day};
  return commitAtomically(context, async commit => {
    const existing = await commit.get(ref);
    if (existing) return confirmRepeat(existing, requestFields);

    const entry: CompanyEntry = {
      ...requestFields,
      id: ref.id,
      reason,
      created_at: commit.now,
      cancelled_at: null,
      updated_at: commit.now,
    };
    commit.set(ref, entry);
    await postJournal(commit, {
      refType: 'company',
      refId: entry.id,
      legs: [getEntryLeg(entry)],
    });
    recordAudit(commit, {
      actor_id: caller.id,
      action: 'recordCompanyEntry',
      target_id: entry.id,
      reason,
      details: getAuditDetails(entry),
    });
    return entry;
  });
};

export const cancelCompanyEntry: Handler<'cancelCompanyEntry'> = (
  context,
  {entry_id},
) =>
  commitAtomically(context, async commit => {
    const ref = companyEntriesCollection(commit.db).doc(entry_id);
    const entry = await commit.getExisting(ref);
    if (entry.cancelled_at !== null) return;

    commit.update(ref, {cancelled_at: commit.now, updated_at: commit.now});
    await postJournal(commit, {
      refType: 'company',
      refId: entry.id,
      transitionCount: 1,
      legs: getLegDifference([getEntryLeg(entry)], []),
    });
    recordAudit(commit, {
      actor_id: context.caller.id,
      action: 'cancelCompanyEntry',
      target_id: entry.id,
      details: getAuditDetails(entry),
    });
  });
