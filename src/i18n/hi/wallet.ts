import type {wallet as english} from '../en/wallet';
import {adminPayouts} from './admin-payouts';
import {walletPayout} from './wallet-payout';

export const wallet: typeof english = {
  enlargePhoto: 'बड़ा करके देखें: {{label}}',
  title: 'वॉलेट',
  balance: 'वॉलेट बैलेंस',
  history: 'बही और टॉप-अप',
  status: 'स्थिति',
  utr: 'UTR',
  utrUnderstood: 'इसमें UTR {{utr}} है',
  utrChoices: 'मिले हुए रेफ़रेंस',
  requestedOn: 'अनुरोध का समय',
  decidedOn: 'निपटाने का समय',
  bank: 'बैंक',
  holderName: 'बैंक में दर्ज नाम',
  lostReply: {
    unknown:
      'जवाब नहीं मिला। अनुरोध पहुँचा होगा तो सिग्नल आते ही यहीं खुलेगा और वॉलेट में दिखेगा।',
    not_received: 'इसी फ़ॉर्म से दोबारा भेजना सुरक्षित है: यह दो बार कभी नहीं होगा।',
  },
  debt: {
    title: 'आप पर कंपनी के {{amount}} बाकी हैं',
    message:
      'एक लेन-देन का नतीजा सुधारा गया और वॉलेट में उतने पैसे नहीं थे। आने वाले पैसों से पहले यह कटेगा। तब तक पैसे बाहर नहीं भेज सकते।',
  },
  held: {
    title: '{{amount}} रोके गए हैं',
    message:
      'बैंक ने एक लेन-देन पर अपना जवाब बदला है और कंपनी उसकी जाँच कर रही है। तब तक यह राशि इस्तेमाल नहीं हो सकती।',
  },
  tabs: {
    ledger: 'बही',
    topups: 'टॉप-अप',
    payouts: 'बैंक भुगतान',
    coupons: 'कूपन',
  },
  ledger: {
    emptyTitle: 'अभी कोई एंट्री नहीं',
    emptyMessage: 'शुरू करने के लिए पैसे जोड़ें। हर आया और गया रुपया यहाँ दिखेगा।',
    runningBalance: 'बाकी {{amount}}',
    adjustmentNote: 'कंपनी ने आपका बैलेंस सुधारा है। वजह जाननी हो तो सहायता से पूछें।',
    askSupport: 'सहायता से पूछें',
    reasons: {
      repayment: 'उधारी चुकाई गई',
      txn: 'लेन-देन',
      commission: 'कमीशन',
      topup: 'टॉप-अप',
      reversal: 'वापसी',
      earnings: 'रिटेलरों से कमाई',
      coupon: 'कूपन',
      payout: 'बैंक में भेजा',
      downline: 'रिटेलर को दिए',
      debt: 'बकाया में जोड़ा',
      recovery: 'बकाया चुकाया',
      adjustment: 'सुधार',
    },
  },
  topup: {
    title: 'पैसे जोड़ें',
    detailsTitle: 'टॉप-अप अनुरोध',
    mode: 'भुगतान का तरीका',
    modes: {
      cash: 'नकद पर',
      credit: 'उधार पर',
      online: 'UPI QR',
      manual: 'बैंक में जमा',
    },
    payee: 'पाने वाला',
    payees: {
      distributor: 'मेरे डिस्ट्रीब्यूटर',
      company: 'कंपनी',
    },
    payTo: 'इन्हें भुगतान करें',
    reference: 'रेफ़रेंस',
    qrHint: 'किसी भी UPI ऐप से {{company}} को भुगतान करें। पुष्टि होते ही पैसे जुड़ जाएँगे।',
    distributorHint: 'पहले डिस्ट्रीब्यूटर को भुगतान करें, फिर UTR भरें।',
    companyHint: 'पहले इस खाते में जमा करें, फिर UTR भरें।',
    noCompanyAccount: 'खाता नंबर सहायता से पूछें। भुगतान कर चुके हैं तो UTR भरें।',
    utrHint: 'बैंक ऐप या पर्ची पर लिखा रेफ़रेंस नंबर',
    slip: 'पर्ची की फ़ोटो',
    slipHint: 'ज़रूरी नहीं। सिर्फ़ UTR भी काफ़ी है।',
    showQr: 'QR दिखाएँ',
    send: 'अनुरोध भेजें',
    qrLabel: '{{amount}} का UPI QR कोड',
    validUntil: '{{time}} तक, एक ही बार भेजें',
    openUpiApp: 'UPI ऐप में खोलें',
    noUpiApp: 'कोई UPI ऐप नहीं खुला। दूसरे फ़ोन से QR स्कैन करें या इसे शेयर करें।',
    check: 'भुगतान जाँचें',
    notReceived: 'इस QR का भुगतान अभी नहीं आया है।',
    decider: 'फ़ैसला किसका',
    approverUnavailable:
      'आपके डिस्ट्रीब्यूटर अभी इसे मंज़ूर नहीं कर सकते। उनसे या सहायता से बात करें।',
    movedToRetailer: 'राशि आपके वॉलेट से रिटेलर के वॉलेट में गई।',
    deciderBank: 'बैंक, अपने आप',
    cancel: 'यह अनुरोध वापस लें',
    cancelTitle: 'यह अनुरोध वापस लें?',
    cancelMessage:
      'इससे पैसे वापस नहीं आते। भुगतान कर चुके हैं तो UTR के साथ नया अनुरोध भेजें।',
    cancelConfirm: 'हाँ, वापस लें',
    emptyTitle: 'अभी कोई टॉप-अप नहीं',
    emptyMessage: 'UPI से या बैंक में जमा करके पैसे जोड़ें।',
    states: {
      unpaid: 'इंतज़ार',
      pending: 'मंज़ूरी बाकी',
      approved: 'मंज़ूर',
      sent: 'पैसे भेजे गए',
      rejected: 'नामंज़ूर',
      cancelled: 'वापस लिया',
      expired: 'समय खत्म',
      duplicate: 'दोहराया',
    },
    explanations: {
      unpaid: 'भुगतान की पुष्टि होते ही पैसे जुड़ जाएँगे। आप यह स्क्रीन छोड़ सकते हैं।',
      pending: 'अनुरोध भेज दिया। मंज़ूरी मिलते ही पैसे जुड़ जाएँगे।',
      approved: 'पैसे वॉलेट में जुड़ गए।',
      sent: 'आपके डिस्ट्रीब्यूटर ने यह राशि आपके वॉलेट में जोड़ी है।',
      rejected: 'पैसे नहीं जुड़े। जानकारी सुधारकर नया अनुरोध भेजें।',
      cancelled: 'आपने यह अनुरोध वापस लिया। पैसे नहीं जुड़े।',
      expired:
        'समय पर भुगतान की पुष्टि नहीं हुई। भुगतान किया है तो “बैंक में जमा” से कंपनी को उसका UTR भेजें।',
      duplicate:
        'यह भुगतान दूसरे अनुरोध से पहले ही जुड़ चुका है। वह आपका नहीं था तो सहायता से पूछें।',
    },
  },
  payout: walletPayout,
  coupons: {
    redeem: 'भुनाएँ',
    redeemed: '{{amount}} आपके वॉलेट में जुड़ गए।',
    emptyTitle: 'कोई कूपन नहीं',
    emptyMessage: 'कंपनी से मिले कूपन यहाँ दिखेंगे।',
    states: {
      active: 'चालू',
      redeemed: 'भुनाया',
      expired: 'समय खत्म',
    },
    dates: {
      active: '{{date}} तक मान्य',
      redeemed: '{{date}} को भुनाया',
      expired: '{{date}} को खत्म',
    },
  },
  adminCoupons: {
    title: 'कूपन',
    issue: 'कूपन जारी करें',
    confirm: '{{amount}} का कूपन जारी करें',
    mobile: 'एजेंट का मोबाइल नंबर',
    unknownAgent: 'इस मोबाइल नंबर का कोई एजेंट नहीं है।',
    validity: 'कितने दिन मान्य',
    days: '{{dayCount}} दिन',
    emptyMessage: 'कूपन भुनाने पर उसकी राशि उस एजेंट के वॉलेट में जुड़ती है।',
  },
  adminPayouts,
  refusals: {
    payout_account_required: 'पहले अपना बैंक खाता जोड़ें।',
    payout_account_not_own:
      'बैंक में यह खाता किसी और के नाम पर है। नंबर जाँचें और अपना या दुकान का खाता डालें।',
    payout_account_rejected:
      'कंपनी ने तय किया है कि यह खाता आपका नहीं है। अपने नाम का खाता जोड़ें या सहायता से पूछें।',
    payout_below_minimum: 'कम से कम ₹100 या पूरा बैलेंस भेजें।',
    payout_being_paid: 'इस अनुरोध का भुगतान शुरू हो चुका है।',
    payout_account_unverifiable:
      'इस बैंक ने नाम की पुष्टि नहीं की। बाद में कोशिश करें या दूसरे बैंक का खाता डालें।',
    payout_blocked:
      'इसका भुगतान न करें। एजेंट का खाता बंद है, उस पर रोक या बकाया है, किसी जाँच में पैसे वापस लिए जा सकते हैं, या खाते का नाम नामंज़ूर है। इसे अस्वीकार करें, या बिना भुगतान वापस रखें।',
    payout_claimed:
      'दूसरे एडमिन इसका भुगतान कर रहे हैं। आप {{exclusive_until}} से ज़िम्मा ले सकते हैं।',
    payout_not_claimed: 'यह अनुरोध आपके ज़िम्मे नहीं है। पहले इसे अपने ज़िम्मे लें।',
    photo_quota: 'एक दिन में {{limit}} फ़ोटो भेज सकते हैं। फ़ोटो हटाएँ या कल कोशिश करें।',
    photo_missing: 'फ़ोटो हम तक नहीं पहुँची। उसे फिर से जोड़ें।',
    utr_used: 'यह UTR दूसरे अनुरोध में लग चुका है। नंबर जाँचें।',
    upi_not_configured: 'UPI से टॉप-अप अभी चालू नहीं है। बैंक में जमा करें।',
    distributor_unavailable:
      'आपके डिस्ट्रीब्यूटर अभी अनुरोध नहीं ले सकते। कंपनी को भुगतान करें।',
    coupon_redeemed: 'यह कूपन पहले ही भुनाया जा चुका है।',
    coupon_expired: 'इस कूपन की तारीख निकल चुकी है।',
  },
  invalid: {
    payout_below_minimum: 'कम से कम ₹100 या पूरा बैलेंस भेजें।',
    payout_limit_range: 'सीमा ₹0 से ₹5,00,000 तक हो सकती है।',
    payout_over_balance: 'वॉलेट में भेजने के लिए केवल {{balance}} हैं।',
    utr_ambiguous: 'इसमें एक से ज़्यादा रेफ़रेंस हैं। इस भुगतान का UTR चुनें।',
    utr_format: 'UTR में 6 से 22 अक्षर और अंक होते हैं।',
    upi_amount_range:
      'UPI से ₹1 से ₹1,00,000 तक जोड़ सकते हैं। ज़्यादा के लिए बैंक में जमा करें।',
    coupon_value_range: 'कूपन ज़्यादा से ज़्यादा ₹10,000 का हो सकता है।',
  },
};
