import type {queues as english} from '../en/queues';

export const queues: typeof english = {
  waiting: '{{total}} बाकी',
  matching: '{{total}} में से {{matchCount}}',
  noMatch: 'यहाँ ऐसा कुछ नहीं मिला',
  searchPayments: 'नाम, रेफ़रेंस या राशि',
  searchAgents: 'नाम, दुकान या मोबाइल',
  searchTickets: 'नाम, मोबाइल या विषय',
};
