import type {dues as english} from '../en/dues';

export const dues: typeof english = {
  title: 'उधारी',
  titleWithTotal: 'उधारी {{amount}}',
  toCollect: 'वसूलना है',
  youOweName: '{{name}} को देना है',
  dueAfter: 'बाकी {{amount}}',
  available: 'वॉलेट में: {{amount}}',
  movedRetailer: 'ये अब आपके रिटेलर नहीं हैं।',
  emptyTitle: 'कोई उधारी नहीं',
  emptyMessage: 'उधार पर भेजे पैसे चुकता होने तक यहाँ दिखेंगे।',
  kinds: {
    lent: 'उधार दिया गया',
    collected: 'वसूल हुआ',
    repaid: 'वॉलेट से चुकाया',
    restored: 'वसूली रद्द हुई',
  },
  lender: {
    figure: 'इनसे लेना है',
    action: 'वसूल हुआ',
    explanation:
      'नकद या बैंक से मिली राशि भरें। किसी का वॉलेट नहीं बदलेगा। यह एंट्री आज रात 12 बजे तक रद्द हो सकती है।',
    confirm: '{{amount}} की वसूली दर्ज करें',
    undo: '{{amount}} की वसूली रद्द करें',
  },
  borrower: {
    figure: 'आपको देना है',
    action: 'वॉलेट से चुकाएँ',
    explanation:
      'राशि आपके वॉलेट से उनके वॉलेट में जाएगी। नकद दे चुके हैं तो उनसे “वसूल हुआ” दर्ज करने को कहें।',
    confirm: '{{amount}} चुकाएँ',
  },
  send: {
    title: 'पैसे भेजें',
    chooseRetailer: 'किस रिटेलर को?',
    emptyMessage: 'पहले डाउनलाइन में रिटेलर जोड़ें।',
    recent: 'आपसे लिए पिछले टॉप-अप',
    effects: {cash: 'नकद लेना है', credit: 'उधारी में जुड़ेगा'},
    confirm: {
      cash: 'नकद पर {{amount}} भेजें',
      credit: 'उधार पर {{amount}} भेजें',
    },
  },
  request: {
    tab: 'नकद या उधार',
    question: 'अपने डिस्ट्रीब्यूटर से माँगें',
    hints: {
      cash: 'उन्हें नकद दें। UTR की ज़रूरत नहीं।',
      credit: 'मंज़ूरी के बाद यह राशि आपको उन्हें चुकानी होगी।',
    },
  },
  refusals: {
    collection_final: 'यह वसूली अब रद्द नहीं हो सकती।',
    exceeds_dues: 'अब सिर्फ़ {{due_paise}} की उधारी बाकी है।',
    dues_outstanding: 'आपके और दूसरे एजेंट के बीच उधारी बाकी है। पहले उसे चुकता करें।',
    retailer_unavailable:
      'खाता चालू और KYC मंज़ूर होने तक इस रिटेलर को पैसे नहीं भेजे जा सकते।',
  },
  invalid: {
    over_dues: 'सिर्फ़ {{due}} बाकी है।',
    over_spendable: 'वॉलेट में इस्तेमाल के लिए सिर्फ़ {{balance}} हैं।',
    terms_conflict:
      'नकद या उधार सिर्फ़ डिस्ट्रीब्यूटर से मिलता है, और उसमें UTR नहीं होता।',
  },
};
