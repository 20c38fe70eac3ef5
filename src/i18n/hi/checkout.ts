import type {checkout as english} from '../en/checkout';

export const checkout: typeof english = {
  charge: 'शुल्क',
  cashToCollect: 'ग्राहक से लें',
  pay: '{{amount}} का भुगतान करें',
  duplicateTitle: 'अभी-अभी यही लेन-देन हुआ है',
  duplicateMessage:
    'पिछले दो मिनट में आपने इस ग्राहक के लिए {{amount}} का लेन-देन किया है। एक और करें?',
  openDuplicateTitle: 'पिछला लेन-देन अभी लंबित है',
  openDuplicateMessage:
    '{{amount}} के पिछले लेन-देन का नतीजा नहीं आया है। वह अब भी पूरा हो सकता है। एक और करें?',
  duplicateDecline: 'नहीं, वापस जाएँ',
  duplicateConfirm: 'हाँ, एक और करें',
  lowBalanceTitle: 'बैलेंस कम है',
  addMoney: 'पैसे जोड़ें',
  refusedTitle: 'नहीं भेजा गया',
  sendingTitle: 'भेजा जा रहा है…',
  sendingMessage: 'ऐप खुला रखें।',
  slowTitle: 'लंबित',
  slowMessage: 'इसमें ज़्यादा समय लग रहा है। दोबारा न करें, और अभी नकद अपने पास रखें।',
  unknownTitle: 'पता किया जा रहा है',
  unknownMessage:
    'जवाब नहीं मिला। दोबारा न करें, और अभी नकद अपने पास रखें। सिग्नल आते ही नतीजा दिखेगा।',
  checkLater: 'होम स्क्रीन पर बताएँ',
  notReceivedTitle: 'यह हम तक नहीं पहुँचा',
  notReceivedMessage: 'दोबारा भेजना सुरक्षित है: यह दो बार कभी नहीं होगा।',
  sendAgain: 'फिर भेजें',
  cancelIt: 'यह लेन-देन रद्द करें',
  refusals: {
    low_balance: 'आपके वॉलेट में {{balance_paise}} हैं। {{shortfall_paise}} कम हैं।',
    amount_held: 'एक लेन-देन की जाँच होने तक आपके वॉलेट के {{held_paise}} रोके गए हैं।',
    migration_required:
      'खिड़की अपग्रेड हो रही है। कुछ नहीं किया गया। कुछ मिनट बाद फिर कोशिश करें।',
    service_unavailable: 'यह सेवा उपलब्ध नहीं है।',
    service_paused: 'यह सेवा अभी रुकी हुई है। बाद में कोशिश करें।',
    location_required:
      'बैंक को आपकी लोकेशन चाहिए। लोकेशन चालू करें, सेटिंग में इस ऐप को अनुमति दें और फिर कोशिश करें।',
    reference_reused:
      'यह अनुरोध दूसरी जानकारी के साथ इस्तेमाल हो चुका है। फिर से शुरू करें।',
    reference_cancelled: 'यह लेन-देन रद्द हो चुका है। फिर से शुरू करें।',
    monthly_limit: 'इस महीने भेजने वाले की सीमा में केवल {{remaining_paise}} बचे हैं।',
    account_closing: 'यह खाता बंद किया जा रहा है।',
  },
};
