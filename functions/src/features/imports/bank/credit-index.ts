import {
  addDays,
  type BankCredit,
  istDay,
  type MatchDoubt,
  normalizeCode,
  type TopupRequest,
  type WaitingTopup,
} from '@contract';
import {computeKeyedHash} from '@server/core/crypto';
import type {Secrets} from '@server/core/dependencies';
import type {QuotableCredit} from '@server/money/credit-references';
import {listUtrKeys} from '@server/money/utr-keys';

import {groupByKey} from '../group-by';
import {isSystemReference, listSecondaryReferences} from './bank-reference';
import type {StatementEntry} from './parse-entry';

/** A credit is near a request if their days are at most this far apart. */
export const NEAR_DAY_COUNT = 3;

export type MatchableTopup = WaitingTopup &
  Pick<TopupRequest, 'qr' | 'bank_credit_id'>;

/** A credit that may be a top-up's. Without a `doubt`, it is a match. */
export interface Candidate {
  credit: BankCredit;
  doubt: MatchDoubt | null;
}

interface IndexedCredit {
  credit: BankCredit;
  /** The narration and the reference column, normalised. */
  searchText: string;
  referenceCell: string;
}

function getSearchText({narration, referenceCell}: StatementEntry): string {
  return normalizeCode(`${narration}/${referenceCell}`);
}

function getReferenceKey(reference: string | null): string | null {
  return reference && (listUtrKeys(reference)[0]?.id ?? null);
}

/** A credit's id derives from its reference or, without one, from what the bank prints alike in each of its formats. */
function listCredits(
  secrets: Secrets,
  entries: StatementEntry[],
): IndexedCredit[] {
  const occurrenceCounts = new Map<string, number>();
  return entries
    .filter(entry => entry.creditPaise > 0)
    .map(entry => {
      const {day, creditPaise, balancePaise, narration, reference} = entry;
      const rowKey = [day, creditPaise, balancePaise ?? narration].join();
      const occurrenceCount = (occurrenceCounts.get(rowKey) ?? 0) + 1;
      occurrenceCounts.set(rowKey, occurrenceCount);
      // Keyed, because the agent can read the id and must not recover the balance from it.
      const id = computeKeyedHash(
        secrets,
        'bank-credit',
        reference ?? [rowKey, occurrenceCount],
      );
      return {
        credit: {
          id,
          row_number: entry.rowNumber,
          day,
          amount_paise: creditPaise,
          narration,
          reference,
        },
        searchText: getSearchText(entry),
        referenceCell: entry.referenceCell,
      };
    });
}

function listNearDays({created_at}: MatchableTopup): string[] {
  return Array.from({length: 2 * NEAR_DAY_COUNT + 1}, (_, index) =>
    addDays(istDay(created_at), NEAR_DAY_COUNT - index),
  );
}

/** What links `topup` to a credit of its amount and date whose own reference is not the top-up's. */
function findWeakLink(
  {utr, qr}: MatchableTopup,
  {credit, searchText}: IndexedCredit,
): MatchDoubt | null {
  if (utr && credit.reference?.includes(utr)) return 'reference_partial';
  if ([utr, qr?.reference].some(text => text && searchText.includes(text)))
    return 'reference_in_note';
  const isSlipNumber = utr !== null && !isSystemReference(utr);
  return isSlipNumber && credit.reference === null ? 'no_reference' : null;
}

/** A statement's credits, indexed to find those that may belong to a top-up. */
export class CreditIndex {
  /** Oldest first. */
  readonly credits: BankCredit[];
  private readonly indexedCredits: IndexedCredit[];
  private readonly creditsByReference: Map<string, BankCredit[]>;
  private readonly creditsByDayAndAmount: Map<string, IndexedCredit[]>;
  private readonly debitsByAmount: Map<number, {searchText: string}[]>;

  constructor(secrets: Secrets, entries: StatementEntry[]) {
    this.indexedCredits = listCredits(secrets, entries);
    this.credits = this.indexedCredits.map(({credit}) => credit);
    this.creditsByReference = groupByKey(this.credits, credit =>
      getReferenceKey(credit.reference),
    );
    this.creditsByDayAndAmount = groupByKey(
      this.indexedCredits,
      ({credit}) => `${credit.day},${credit.amount_paise}`,
    );
    this.debitsByAmount = groupByKey(
      entries
        .filter(entry => entry.debitPaise > 0)
        .map(entry => ({
          paise: entry.debitPaise,
          searchText: getSearchText(entry),
        })),
      debit => debit.paise,
    );
  }

  /** The credits with the strongest kind of link to `topup`. */
  listCandidates(topup: MatchableTopup): Candidate[] {
    const sameReference = this.creditsByReference.get(
      getReferenceKey(topup.utr) ?? '',
    );
    if (sameReference) return this.compareSameReference(topup, sameReference);

    const candidates = listNearDays(topup)
      .flatMap(
        day =>
          this.creditsByDayAndAmount.get(`${day},${topup.amount_paise}`) ?? [],
      )
      .flatMap(indexed => {
        const doubt = findWeakLink(topup, indexed);
        return doubt ? {credit: indexed.credit, doubt} : [];
      });
    const quoted = candidates.filter(({doubt}) => doubt !== 'no_reference');
    return quoted.length > 0 ? quoted : candidates;
  }

  /** The credits that paid, or may pay, one of the top-ups, and that have a secondary reference. */
  listQuotableCredits(
    pendingTopups: MatchableTopup[],
    approvedTopups: MatchableTopup[],
  ): QuotableCredit[] {
    const approvedByHandIds = new Set(
      approvedTopups
        .filter(topup => !topup.bank_credit_id)
        .flatMap(topup => this.listCandidates(topup))
        .filter(({doubt}) => doubt === 'reference_in_note')
        .map(({credit}) => credit.id),
    );
    const linkedIds = new Set(
      [...pendingTopups, ...approvedTopups].flatMap(
        topup =>
          topup.bank_credit_id ??
          this.listCandidates(topup).map(({credit}) => credit.id),
      ),
    );
    return this.indexedCredits
      .filter(({credit}) => linkedIds.has(credit.id))
      .map(({credit, referenceCell}) => ({
        id: credit.id,
        amountPaise: credit.amount_paise,
        reference: credit.reference,
        secondaryReferences: listSecondaryReferences(
          `${credit.narration},${referenceCell}`,
          credit.reference,
        ),
        isApprovedByHand: approvedByHandIds.has(credit.id),
      }))
      .filter(credit => credit.secondaryReferences.length > 0);
  }

  /** `credits` share the number of the top-up's UTR, but two banks can use one number. */
  private compareSameReference(
    topup: MatchableTopup,
    credits: BankCredit[],
  ): Candidate[] {
    const wholeMatches = credits.filter(
      ({reference}) => reference && topup.utr?.includes(reference),
    );
    const findDoubt = (credit: BankCredit): MatchDoubt | null => {
      if (credit.amount_paise !== topup.amount_paise) return 'amount_differs';
      if (wholeMatches.length === 0) return 'reference_partial';
      if (wholeMatches.length > 1 || this.isReturned(credit))
        return 'reference_repeated';
      return listNearDays(topup).includes(credit.day) ? null : 'date_far';
    };
    return (wholeMatches.length > 0 ? wholeMatches : credits).map(credit => ({
      credit,
      doubt: findDoubt(credit),
    }));
  }

  /** Whether a debit of the same amount quotes the credit's reference. */
  private isReturned({amount_paise, reference}: BankCredit): boolean {
    const debits = this.debitsByAmount.get(amount_paise) ?? [];
    return debits.some(
      debit => reference && debit.searchText.includes(reference),
    );
  }
}
