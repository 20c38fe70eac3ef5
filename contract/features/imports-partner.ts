import type {DisplayStatus, Transaction} from '../records/transaction';
import type {Service} from '../services';

/** One transaction as the partner's report lists it. */
export interface PartnerReportRow {
  row_number: number;
  /** Khidki's reference; empty if the report lacks it. */
  reference: string;
  provider_ref: string;
  day: string;
  amount_paise: number;
  status: DisplayStatus;
}

export type ReportedTransaction = Pick<
  Transaction,
  'id' | 'reference' | 'service' | 'status' | 'amount_paise' | 'created_at'
>;

export interface ReportDifference {
  ours: ReportedTransaction;
  theirs: PartnerReportRow;
}

/** `items` holds the first entries of a list, and `count` counts all of them. */
export interface TruncatedList<Item> {
  items: Item[];
  count: number;
}

export interface PartnerReportComparison {
  row_count: number;
  first_day: string;
  last_day: string;
  /** The services that the report covers. `only_ours` considers no others. */
  services: Service[];
  /** The differences that the partner's new answer ended. */
  resolved_count: number;
  /** The differences for which the call had no time to query the partner. */
  unqueried_count: number;
  differing: TruncatedList<ReportDifference>;
  only_theirs: TruncatedList<PartnerReportRow>;
  only_ours: TruncatedList<ReportedTransaction>;
}
