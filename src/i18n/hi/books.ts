import type {books as english} from '../en/books';

export const books: typeof english = {
  title: 'हिसाब की जाँच',
  explanation:
    'हर वॉलेट का मिलान उसकी बही और रिकॉर्ड से होता है: बदलाव वाली रात को, और हफ़्ते में कम से कम एक बार।',
  checkChanges: 'अभी जाँचें',
  checkAll: 'सब कुछ जाँचें',
  balanced: 'हिसाब सही है',
  unbalanced: 'अंतर मिले: {{total}}',
  unbalancedAdvice: 'कोई वॉलेट बदलने से पहले ये रिकॉर्ड अपने इंजीनियर को दें।',
  summary: '{{scope}}: {{total}}\n{{time}}',
  running: 'जाँच चल रही है',
  progress: 'अब तक वॉलेट: {{total}}। जाँच अपने आप चलती रहेगी।\n{{time}}',
  expected: 'होना चाहिए',
  actual: 'मिला',
  openLedger: 'बही खोलें',
  scopes: {changes: 'बदले हुए वॉलेट', all: 'सभी वॉलेट'},
  emptyTitle: 'अभी कोई जाँच नहीं हुई',
  kinds: {
    wallet_balance: 'वॉलेट अपनी बही से नहीं मिलता',
    ledger_chain: 'बही में कोई एंट्री छूटी है या बैलेंस गलत है',
    transaction_entries: 'लेन-देन की एंट्री गलत हैं',
    topup_entries: 'टॉप-अप की एंट्री गलत हैं',
    payout_entries: 'बैंक भुगतान की एंट्री गलत हैं',
    coupon_entries: 'कूपन की एंट्री गलत हैं',
    adjustment_entries: 'सुधार की एंट्री गलत हैं',
    wallet_debt: 'बकाया अपनी बही से नहीं मिलता',
    journal: 'जर्नल बही से नहीं मिलता',
    daily_totals: 'दिन का जोड़ लेन-देन से नहीं मिलता',
    allowance: 'भेजने वाले की इस्तेमाल हुई सीमा ट्रांसफ़र से नहीं मिलती',
  },
};
