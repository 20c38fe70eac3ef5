import {
  getTransactionId,
  type Service,
  type Transaction,
  type User,
} from '@contract';
import type {CallContext} from '@server/access/handlers';
import {computeKeyedHash} from '@server/core/crypto';
import type {Clock} from '@server/core/dependencies';
import {logError} from '@server/core/logging';
import {Refusal} from '@server/core/refusal';
import {confirmRepeat} from '@server/core/repeated-request';
import {transactionsCollection} from '@server/db/collections';
import {requirePartner} from '@server/partners/lookup';
import {
  type MoneyRequest,
  type PartnerOutcome,
  toPartnerAgent,
} from '@server/partners/money.partner';

import type {EngineRecord} from './engine-record';
import {type Order, reserveTransaction, type TransactionKey} from './reserve';
import {findCurrentPartner} from './service-module';
import {fetchServiceTerms, type ServiceTerms} from './service-terms';
import {callPartnerAndSettle, type PartnerCall} from './settle';

export interface SubmittableOrder extends Omit<
  Order,
  'partnerId' | 'distributorId'
> {
  /** The partner call. The engine runs it at most once, after the reserve commit. */
  submit(request: MoneyRequest): Promise<PartnerOutcome>;
  /** Runs after the partner call has been settled, and not for a repeat. Its error does not fail the call. */
  onFirstResult?(transaction: Transaction): Promise<void>;
}

export interface ServiceRequest {
  service: Service;
  clientRef: string;
  /** The values that define the intent. Never a PIN, full Aadhaar number, fingerprint or card data. */
  businessFields: unknown[];
  /** Set if this call has already read them. */
  terms?: ServiceTerms;
  /** Validates and prices the order. Its refusals do not apply to a repeat. */
  prepareOrder(): Promise<SubmittableOrder>;
}

export type PrefetchedOrder = Pick<ServiceRequest, 'terms' | 'prepareOrder'>;

/**
 * The `prefetch` of a service whose `order` only reads. A rejection of `order` is
 * deferred to `prepareOrder`, so that a wrong PIN or a repeat takes precedence.
 */
export async function prefetchOrder(
  {db}: CallContext,
  service: Service,
  order: Promise<SubmittableOrder>,
): Promise<PrefetchedOrder> {
  const [terms] = await Promise.all([
    fetchServiceTerms(db, service),
    Promise.allSettled([order]),
  ]);
  return {terms, prepareOrder: () => order};
}

/** Reserves the transaction. `order` is `null` for a repeat, which overrides every refusal. */
async function reserveOrFindExisting(
  context: CallContext,
  key: TransactionKey,
  request: ServiceRequest,
): Promise<{transaction: Transaction; order: SubmittableOrder | null}> {
  const {db} = context;
  try {
    const [order, {settings, slabs}] = await Promise.all([
      request.prepareOrder(),
      request.terms ?? fetchServiceTerms(db, key.service),
    ]);
    if (settings.paused_services.includes(key.service))
      throw new Refusal('service_paused');
    const partner = requirePartner(findCurrentPartner(context, key.service));
    const {transaction, isNew} = await reserveTransaction(
      context,
      key,
      {
        ...order,
        partnerId: partner.id,
        distributorId: context.caller.parent_id,
      },
      slabs,
    );
    return {transaction, order: isNew ? order : null};
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const id = getTransactionId(key.userId, key.clientRef);
    const transaction = (await transactionsCollection(db).doc(id).get()).data();
    if (!transaction) throw error;
    return {transaction, order: null};
  }
}

/** The partner call of a newly reserved `record`. After `send_by`, it fails without running `submit`. */
export function createSubmitCall(
  clock: Clock,
  record: EngineRecord,
  agent: User,
  submit: SubmittableOrder['submit'],
): PartnerCall {
  return async deadline => {
    if (clock.now() > record.send_by)
      return {status: 'failed', reason: 'not_received'};
    return submit({
      ...deadline,
      reference: record.reference,
      agent: toPartnerAgent(agent),
      amountPaise: record.amount_paise,
    });
  };
}

/** The money flow of every service: reserve, call the partner once, settle. */
export async function executeTransaction(
  context: CallContext,
  request: ServiceRequest,
): Promise<Transaction> {
  const {caller, clock, secrets} = context;
  const {service, clientRef, businessFields} = request;
  const requestDigest = computeKeyedHash(secrets, 'request', [
    clientRef,
    service,
    businessFields,
  ]);
  const key = {userId: caller.id, clientRef, service, requestDigest};

  const {transaction, order} = await reserveOrFindExisting(
    context,
    key,
    request,
  );
  if (!order)
    return confirmRepeat(transaction, {request_digest: requestDigest});

  const result = await callPartnerAndSettle(
    context,
    transaction,
    'call',
    createSubmitCall(clock, transaction, caller, moneyRequest =>
      order.submit(moneyRequest),
    ),
  );
  await order
    .onFirstResult?.(result)
    .catch(error =>
      logError('result_hook_failed', error, {reference: result.reference}),
    );
  return result;
}
