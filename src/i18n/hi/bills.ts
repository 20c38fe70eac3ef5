import type {bills as english} from '../en/bills';

export const bills: typeof english = {
  recent: 'हाल के बिलर',
  category: 'बिल का प्रकार',
  categories: {
    electricity: 'बिजली',
    water: 'पानी',
    gas: 'गैस',
    insurance: 'बीमा',
    broadband: 'ब्रॉडबैंड',
    postpaid: 'मोबाइल पोस्टपेड',
  },
  search: 'बिलर खोजें',
  noBillers: 'कोई बिलर नहीं मिला',
  noBillersHint: 'बिल पर छपे नाम का कोई एक शब्द अंग्रेज़ी में लिखें।',
  moreBillers: '{{total}} में से {{shown}} दिख रहे हैं। नाम थोड़ा और लिखें।',
  customerMobile: 'ग्राहक का मोबाइल',
  customerMobileHint: 'बिल सिस्टम में हर भुगतान के लिए यह ज़रूरी है।',
  optionalField: '{{name}} (ज़रूरी नहीं)',
  lengthRange: '{{min}} से {{max}}',
  digitCount: '{{length}} अंक',
  characterCount: '{{length}} अक्षर या अंक',
  fetch: 'बिल देखें',
  skipFetch: 'बिल देखे बिना भरें',
  nothingDue: 'कुछ बकाया नहीं है',
  nothingDueHint: 'इस खाते पर अभी कोई बिल बाकी नहीं है।',
  notFetched: 'बिलर ने इस जानकारी की पुष्टि नहीं की है। इसे और राशि को बिल से मिला लें।',
  biller: 'बिलर',
  customer: 'ग्राहक',
  billNumber: 'बिल नंबर',
  dueAmount: 'बकाया राशि',
  dueDate: 'आखिरी तारीख',
  overdue: 'आखिरी तारीख निकल चुकी है। बिलर लेट फ़ीस जोड़ सकता है।',
  overCashLimit:
    'यह बिल ₹49,999 की नकद सीमा से ज़्यादा है और हिस्सों में नहीं भरा जा सकता। ग्राहक इसे सीधे बिलर के पास भरें।',
  amountRules: {
    exact: 'यह बिलर ठीक उतनी ही राशि लेता है जितनी बकाया है।',
    at_least: 'बकाया राशि या उससे ज़्यादा भरें।',
    at_most: 'पूरी बकाया राशि या उसका कुछ हिस्सा भरें।',
    any: '₹49,999 तक कोई भी राशि।',
  },
  remainder: 'भरना बाकी',
  billerAmount: 'बिलर के अनुसार',
  paidAmount: 'भरा जा चुका',
  remainderHint: 'बाकी राशि या उसका कुछ हिस्सा भरें।',
  remainderNotAccepted:
    'इस बिल का कुछ हिस्सा भरा जा चुका है, पर बिलर अब पूरी राशि ही लेता है। कुछ दिन बाद बिल फिर से देखें।',
  earlierPayments: 'पिछले भुगतान',
  paidOn: '{{date}} को {{amount}} भरे गए थे',
  mayBeSameBill: 'हो सकता है वह भुगतान इसी बिल का हो। ग्राहक से पूछें।',
  fillRemainder: 'वही बिल है? बाकी {{amount}} लिखें',
  newBillTitle: 'क्या यह नया बिल है?',
  newBillMessage:
    'इस खाते में {{date}} को {{amount}} भरे गए थे। आगे तभी बढ़ें जब बिल नया हो या उसका कुछ हिस्सा बाकी हो।',
  newBillConfirm: 'हाँ, {{amount}} अभी बकाया हैं',
  pay: 'बिल भरें',
  refusals: {
    biller_unavailable: 'यह बिलर अभी भुगतान नहीं ले रहा है।',
    bill_account_unknown:
      'बिलर को यह खाता नहीं मिला। जानकारी और बिलर का नाम जाँचें।',
    bill_fetch_unsupported: 'यह बिलर बिल नहीं दिखाता। राशि खुद लिखें।',
    bill_fetch_required: 'भुगतान से पहले बिल देखें।',
    bill_expired: 'बिल देखे काफ़ी देर हो गई। पीछे जाकर बिल फिर से देखें।',
    bill_already_paid:
      'यह बिल भरा जा चुका है। बिलर के यहाँ दिखने में कुछ दिन लग सकते हैं।',
    bill_payment_pending:
      'इस बिल का एक भुगतान अभी लंबित है। उसके नतीजे का इंतज़ार करें।',
    bill_partly_paid:
      'इस बिल का कुछ हिस्सा भरा जा चुका है। अब केवल {{remaining_paise}} बाकी हैं।',
    bill_recently_paid:
      'इस खाते में हाल ही में {{last_paid_paise}} भरे गए हैं। भुगतान देखने के लिए पीछे जाकर बिल फिर से खोलें।',
  },
  invalid: {
    field_digits: 'केवल अंक लिखें।',
    field_too_short: 'यह बहुत छोटा है।',
    field_pattern: 'यह कंपनी के बताए रूप में नहीं है। दोबारा जाँचें।',
    bill_cash_limit: 'नकद भुगतान ₹49,999 तक ही हो सकता है।',
    bill_amount_exact: 'ठीक बकाया राशि ही भरें।',
    bill_amount_low: 'यह बिलर बकाया से कम राशि नहीं लेता।',
    bill_amount_high: 'यह बिलर बकाया से ज़्यादा राशि नहीं लेता।',
    bill_amount_above_remainder: 'यह बाकी राशि से ज़्यादा है।',
  },
};
