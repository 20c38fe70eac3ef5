import {
  matchesSearch,
  mobileSchema,
  normalizeCode,
  type savedAccountsCalls,
} from '@contract';
import type {Handlers} from '@server/access/handlers';
import {
  fetchSavedAccounts,
  updateSavedAccounts,
} from '@server/db/saved-accounts';

const MAX_RESULT_COUNT = 50;

export const savedAccountsHandlers: Handlers<typeof savedAccountsCalls> = {
  async listSavedAccounts(context, {service, query}) {
    const accounts = await fetchSavedAccounts(
      context,
      context.caller.id,
      service,
    );
    // A number matches only whole, because a prefix search would reveal it digit by digit.
    const queryNumbers = [
      normalizeCode(query),
      mobileSchema.safeParse(query).data,
    ];
    const matches = accounts.filter(
      ({summary, search_numbers}) =>
        search_numbers.some(number => queryNumbers.includes(number)) ||
        matchesSearch(
          [
            summary.customer_name,
            summary.provider_name,
            summary.masked_number.slice(-4),
          ].join(' '),
          query,
        ),
    );
    return {
      accounts: matches.slice(0, MAX_RESULT_COUNT).map(({summary}) => summary),
      match_count: matches.length,
    };
  },

  removeSavedAccount: (context, {service, account_id}) =>
    updateSavedAccounts(context, context.caller.id, service, accounts =>
      accounts.filter(({summary}) => summary.id !== account_id),
    ),
};
