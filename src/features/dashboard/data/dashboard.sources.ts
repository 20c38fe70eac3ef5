import type {DocumentSource, ListSource} from '@api/sources';
import {type DailyTotals, getDailyTotalsId, type Transaction} from '@contract';

const MAX_FOLLOW_UP_COUNT = 20;

export function getDayTotalsSource(
  userId: string,
  day: string,
): DocumentSource<DailyTotals> {
  return {path: `dailyTotals/${getDailyTotalsId(userId, day)}`, isSaved: true};
}

export function getFollowUpsSource(userId: string): ListSource<Transaction> {
  return {
    path: 'transactions',
    where: [
      ['user_id', '==', userId],
      ['needs_follow_up', '==', true],
    ],
    orderBy: ['created_at', 'desc'],
    limit: MAX_FOLLOW_UP_COUNT,
    isSaved: true,
  };
}
