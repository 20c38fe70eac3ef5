import type {downline as english} from '../en/downline';

export const downline: typeof english = {
  title: 'डाउनलाइन',
  search: 'नाम, दुकान या मोबाइल',
  emptyTitle: 'अभी कोई रिटेलर नहीं',
  emptyMessage: 'अपना रेफ़रल कोड शेयर करें, या खुद रिटेलर जोड़ें।',
  noMatchTitle: 'कोई रिटेलर नहीं मिला',
  referralCode: 'आपका रेफ़रल कोड',
  shareCode: 'रेफ़रल कोड शेयर करें',
  invitation: 'खिड़की पर मेरे साथ जुड़ें। रजिस्टर करते समय डिस्ट्रीब्यूटर कोड {{code}} डालें।',
  add: 'रिटेलर जोड़ें',
  addConfirm: 'डाउनलाइन में जोड़ें',
  addHint: 'रिटेलर OTP से अपना पासवर्ड खुद बनाएँगे।',
  addedTitle: 'रिटेलर जुड़ गए',
  addedMessage:
    'उनसे कहें कि खिड़की खोलकर "{{link}}" दबाएँ। {{mobile}} पर OTP आएगा, फिर वे अपना पासवर्ड खुद बनाएँगे।',
  activity: 'हाल के लेन-देन',
  monthVolume: 'इस महीने का कारोबार',
  monthCount: 'लेन-देन',
  openReport: 'पूरी रिपोर्ट',
  noActivity: 'अभी कोई लेन-देन नहीं।',
  details: 'जानकारी',
  reviewKyc: 'KYC जाँचें',
  kycPendingMessage: 'मंज़ूरी मिलने तक इनकी सेवाएँ लॉक रहेंगी।',
  deletedName: 'हटाया गया खाता',
  status: {disabled: 'बंद', deleted: 'हटाया गया'},
  kyc: {pending: 'KYC बाकी', rejected: 'KYC नामंज़ूर'},
  enable: 'खाता चालू करें',
  disable: 'खाता बंद करें',
  disableTitle: 'यह खाता बंद करें?',
  disableMessage:
    '{{name}} तुरंत साइन आउट हो जाएँगे और साइन इन नहीं कर पाएँगे। उनके पैसे और रिकॉर्ड बने रहेंगे, और लंबित लेन-देन पूरे होंगे।',
  disableConfirm: 'अभी बंद करें',
  setByAdmin: {
    active: 'यह खाता एडमिन ने चालू किया है। बंद करवाने के लिए सहायता को लिखें।',
    disabled: 'यह खाता एडमिन ने बंद किया है। चालू करवाने के लिए सहायता को लिखें।',
  },
  refusals: {
    kyc_under_review: 'आपकी पहले भेजी जानकारी की जाँच चल रही है। फ़ैसले का इंतज़ार करें।',
    decided_by_admin:
      'यह फ़ैसला एडमिन का है, इसलिए एडमिन ही इसे बदल सकते हैं। सहायता को लिखें।',
  },
};
