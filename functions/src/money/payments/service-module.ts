import type {Firestore} from 'firebase-admin/firestore';

import type {Service, Transaction} from '@contract';
import type {ServerDependencies} from '@server/core/dependencies';
import type {Commit} from '@server/db/commit';
import type {
  Deadline,
  MoneyPartner,
  PartnerOutcome,
} from '@server/partners/money.partner';
import type {Partners} from '@server/partners/partners';

/** What a feature supplies for the life of its transactions. Each call adds `prepareOrder` and `submit`. */
export interface ServiceModule<Partner extends MoneyPartner = MoneyPartner> {
  selectPartner(partners: Partners): Partner | undefined;
  /** If set, only a partner that lists the service in `optionalServices` gets new transactions. */
  isOptional?: boolean;
  /** Replaces the plain `partner.queryStatus`. */
  query?(
    dependencies: ServerDependencies,
    partner: Partner,
    transaction: Transaction,
    deadline: Deadline,
  ): Promise<PartnerOutcome>;
  /** The documents that `onSettled` reads, so that they share the commit's first round trip. */
  listPreloadRefs?(db: Firestore, transactionId: string): {path: string}[];
  /** Runs in each commit that changes the outcome, to move the feature's own records with it. */
  onSettled?(commit: Commit, transaction: Transaction): Promise<void>;
}

export interface EngineDependencies extends ServerDependencies {
  services: Record<Service, ServiceModule>;
}

/** The partner that takes new transactions of `service`. */
export function findCurrentPartner(
  {partners, services}: Pick<EngineDependencies, 'partners' | 'services'>,
  service: Service,
): MoneyPartner | undefined {
  const partner = services[service].selectPartner(partners);
  const isOffered =
    !services[service].isOptional ||
    partner?.optionalServices?.includes(service);
  return isOffered ? partner : undefined;
}

/** The current or retired partner that took `transaction`. A migrated one adopts the current partner. */
export function findTransactionPartner<Partner extends MoneyPartner>(
  partners: Partners,
  service: ServiceModule<Partner>,
  {partner_id}: Pick<Transaction, 'partner_id'>,
): Partner | undefined {
  if (partner_id === null) return service.selectPartner(partners);
  return [partners, ...(partners.retired ?? [])]
    .map(group => service.selectPartner(group))
    .find(partner => partner?.id === partner_id);
}
