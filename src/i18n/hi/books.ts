import type {books as english} from '../en/books';

export const books: typeof english = {
  title: 'हिसाब की जाँच',
  explanation:
    'हर रात, बदले हुए हर वॉलेट का मिलान उसकी बही, लेन-देन, दिन के जोड़ और भेजने वालों की सीमा से होता है।',
  checkChanges: 'अभी जाँचें',
  checkAll: 'सब कुछ जाँचें',
  balanced: 'हिसाब सही है',
  unbalanced: 'अंतर मिले: {{total}}',
  unbalancedAdvice: 'कोई वॉलेट बदलने से पहले ये रिकॉर्ड अपने इंजीनियर को दें।',
  summary: '{{scope}}: {{total}}\n{{time}}',
  scopes: {changes: 'बदले हुए वॉलेट', all: 'सभी वॉलेट'},
  emptyTitle: 'अभी कोई जाँच नहीं हुई',
  kinds: {
    wallet_balance: 'वॉलेट अपनी बही से नहीं मिलता',
    ledger_chain: 'बही में कोई एंट्री छूटी है या बैलेंस गलत है',
    transaction_entries: 'लेन-देन की एंट्री गलत हैं',
    daily_totals: 'दिन का जोड़ लेन-देन से नहीं मिलता',
    allowance: 'भेजने वाले की इस्तेमाल हुई सीमा ट्रांसफ़र से नहीं मिलती',
  },
};
