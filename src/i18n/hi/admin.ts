import type {admin as english} from '../en/admin';
import {adminAudit} from './admin-audit';
import {adminReview} from './admin-review';
import {adminRisk} from './admin-risk';

export const admin: typeof english = {
  notSet: 'दर्ज नहीं',
  noChange: 'कोई बदलाव नहीं',
  queues: {
    title: 'आपके लिए बाकी काम',
    paused: 'सभी एजेंटों के लिए रुकी है',
  },
  fields: {
    service: 'सेवा',
    amount_paise: 'राशि',
    commission_paise: 'सफल होने पर कमीशन',
    terms: 'शर्त',
    wallet_change_paise: 'एजेंट का वॉलेट',
    balance_paise: 'वॉलेट बैलेंस',
    role: 'भूमिका',
    transaction_status: 'स्थिति',
    entry_kind: 'एंट्री',
    partner_id: 'पार्टनर',
    day: 'तारीख',
    notice: 'सूचना',
    expires_at: 'कब तक',
    reference: 'रेफ़रेंस',
    provider_ref: 'पार्टनर का रेफ़रेंस',
    utr: 'UTR',
    decision: 'फ़ैसला',
    resolution: 'फ़ैसला',
    status: 'स्थिति',
    is_already_paid: 'रोक लगने से पहले भुगतान हुआ',
    is_on_hold: 'रोक',
    instant_payout_limit_paise: 'हर एजेंट के तुरंत भुगतान की दैनिक सीमा',
    aeps_daily_limit_paise: 'रोज़ की निकासी सीमा',
    alert_kind: 'अलर्ट',
    is_paused: 'स्थिति',
    min_app_version: 'ऐप का कम से कम वर्शन',
    company_name: 'कंपनी का नाम',
    company_upi_address: 'UPI पता',
    company_bank_account: 'बैंक खाता',
    pan_fee_paise: 'PAN फ़ीस',
    kyc_evidence: 'सबूत',
    support_phone: 'सहायता का फ़ोन नंबर',
    messaging_url: 'मैसेजिंग लिंक',
  },
  rates: {
    introduction:
      'हर सफल लेन-देन पर आपकी कमाई। यह तुरंत वॉलेट में आती है। जो राशि सूची में नहीं है, उस पर कमीशन नहीं मिलता।',
    range: '{{min}} से {{max}}',
    eachEnquiry: 'हर पूछताछ पर',
    gap: '{{range}} पर कमीशन नहीं मिलता।',
    otherOperators: 'बाकी ऑपरेटर और राशियाँ',
    share: 'रिटेलरों से आपका हिस्सा: {{rate}}',
    shareIntroduction:
      'रिटेलर के हर सफल लेन-देन पर आपको भी हिस्सा मिलता है। यह हर रात आपके वॉलेट में आता है।',
    noCommission: 'कोई कमीशन नहीं।',
    transferCharge:
      'शुल्क: राशि का 1%, कम से कम ₹10। यह आपके वॉलेट से कटता है, इसलिए ग्राहक से ले लें।',
    panFee: 'फ़ीस: {{fee}}। यह आपके वॉलेट से कटती है, इसलिए ग्राहक से ले लें।',
  },
  slabs: {
    title: 'कमीशन स्लैब',
    summary: 'किस सेवा पर एजेंट को कितना मिले',
    introduction:
      'बदलाव सिर्फ़ नए लेन-देन पर लागू होता है। जो राशि किसी स्लैब में नहीं आती, उस पर कमीशन नहीं मिलता।',
    add: 'स्लैब जोड़ें: {{service}}',
    from: 'शुरुआती राशि (₹)',
    to: 'आखिरी राशि (₹)',
    type: 'दर का प्रकार: {{rate}}',
    types: {
      percent: 'प्रतिशत',
      flat: 'तय राशि',
    },
    rateNames: {
      commission: 'कमीशन',
      share: 'डिस्ट्रीब्यूटर का हिस्सा',
      partnerRate: 'पार्टनर की दर',
    },
    partnerDirection: 'कौन देता है',
    partnerDirections: {pays: 'पार्टनर देता है', charges: 'पार्टनर लेता है'},
    operator: 'ऑपरेटर',
    allOperators: 'सभी ऑपरेटर',
    operatorHint: 'ऑपरेटर का अपना स्लैब हो तो वही लगता है, नहीं तो सभी ऑपरेटर वाला।',
    charge: 'ग्राहक से शुल्क',
    margin: 'कंपनी की बचत',
    loss: 'हर लेन-देन पर {{amount}} तक घाटा',
    lossTitle: 'इस स्लैब में घाटा है',
    acceptLoss: '{{amount}} का घाटा स्वीकार करें',
    example: 'हिसाब का उदाहरण',
    noExample: 'इस सेवा में इतनी राशि का लेन-देन नहीं होता।',
    exampleAmount: '{{amount}} पर',
    save: 'स्लैब सेव करें',
    delete: 'स्लैब हटाएँ',
  },
  users: {
    title: 'यूज़र',
    search: 'नाम, दुकान या मोबाइल',
    emptyTitle: 'कोई यूज़र नहीं मिला',
  },
  user: {
    title: 'यूज़र',
    joined: 'जुड़ने की तारीख़',
    referralCode: 'रेफ़रल कोड',
    kycReason: 'KYC नामंज़ूर होने की वजह',
    parent: 'इनके डिस्ट्रीब्यूटर',
    actions: 'कार्रवाई',
    kyc: {
      approved: {
        title: 'KYC मंज़ूर करें',
        message: 'इनकी सेवाएँ तुरंत खुल जाएँगी। बाद में इसे सिर्फ़ एडमिन बदल सकता है।',
      },
      rejected: {
        title: 'KYC नामंज़ूर करें',
        message:
          'इनकी सेवाएँ लॉक रहेंगी। इन्हें आपकी बताई वजह दिखेगी और ये सुधारकर फिर भेज सकेंगे।',
      },
    },
    promoteToDistributor: {
      title: 'डिस्ट्रीब्यूटर बनाएँ',
      message:
        'इन्हें रेफ़रल कोड मिलेगा और ये रिटेलर जोड़ सकेंगे। ये अपने डिस्ट्रीब्यूटर की डाउनलाइन से हट जाएँगे, पर पहले जमा किए पैसों का फ़ैसला वही करेंगे। इसे वापस नहीं लिया जा सकता।',
      done: 'अब ये डिस्ट्रीब्यूटर हैं।',
    },
    moveRetailer: {
      title: 'डिस्ट्रीब्यूटर बदलें',
      code: 'नए डिस्ट्रीब्यूटर का रेफ़रल कोड',
      codeHint: 'रिटेलर को सीधे कंपनी के तहत रखना हो, तो खाली छोड़ें।',
      company: 'कोई नहीं (कंपनी)',
      message:
        'पुराने डिस्ट्रीब्यूटर को यह रिटेलर नहीं दिखेगा, पर पहले जमा किए पैसों का फ़ैसला वही करेंगे।',
      done: 'डिस्ट्रीब्यूटर बदल गया।',
    },
    resetCredentials: {
      title: 'पासवर्ड और PIN रीसेट करें',
      message:
        'दोनों भूल जाने पर, पहचान जाँचने के बाद ही यह करें। ये साइन आउट हो जाएँगे और अपने मोबाइल पर आए OTP से नया पासवर्ड और PIN बनाएँगे। वे आपको नहीं दिखेंगे।',
      done: 'रीसेट हो गया। इनसे कहें कि खिड़की खोलकर "पहली बार साइन इन" दबाएँ।',
    },
  },
  adjustment: {
    title: 'वॉलेट में सुधार',
    direction: 'जोड़ें या काटें',
    types: {
      credit: 'पैसे जोड़ें',
      debit: 'पैसे काटें',
    },
    confirm: {
      credit: '{{amount}} जोड़ें',
      debit: '{{amount}} काटें',
    },
    reasonHint: 'यह ऑडिट लॉग में दर्ज होगा।',
  },
  debts: {
    title: 'बकाया',
    summary: 'किस पर कंपनी का बकाया है',
    emptyTitle: 'किसी पर बकाया नहीं है',
    owes: 'कंपनी को देना है',
    isOwed: 'कंपनी से लेना है',
    held: 'रोकी गई राशि',
    becomesDebt: 'इतना बकाया बनेगा',
  },
  review: adminReview,
  search: {
    title: 'लेन-देन खोजें',
    hint: 'रसीद पर छपा कोई भी रेफ़रेंस, भेजने वाले का मोबाइल, या ग्राहक के नंबर के आख़िरी 4 अंक।',
    emptyTitle: 'कोई लेन-देन नहीं मिला',
    emptyMessage: 'पूरा रेफ़रेंस डालें और हर अक्षर जाँचें।',
  },
  switches: {
    title: 'सेवाएँ रोकें',
    summary: 'कोई सेवा रोकें या फिर चालू करें',
    introduction: 'रुकी हुई सेवा में नए लेन-देन नहीं होते। लंबित लेन-देन पूरे होते रहते हैं।',
    running: 'चालू है',
    paused: 'रुकी है',
    notConnected: 'कोई पार्टनर नहीं जुड़ा है',
    pause: 'सेवा रोकें',
    resume: 'सेवा चालू करें',
  },
  settings: {
    title: 'कंपनी की सेटिंग',
    summary: 'UPI, बैंक, PAN फ़ीस, चैट लिंक',
    panFeeHint: 'रुपये में। हर आवेदन पर यह एजेंट के वॉलेट से कटती है।',
    messagingHint: 'एजेंट इसे सहायता से खोलते हैं। न चाहिए तो खाली छोड़ें।',
    topups: 'एजेंट पैसे कहाँ जमा करें',
    versionHint:
      'पुराने ऐप को ग्राहक का काम करने से पहले अपडेट करना होगा। इस फ़ोन में {{version}} है।',
    topupsHint: 'वॉलेट भरने के लिए एजेंट यहीं पैसे भेजते हैं। हर अक्षर जाँच लें।',
    save: 'सेटिंग सेव करें',
    saved: 'सेटिंग सेव हो गई।',
  },
  payouts: {title: 'बैंक भुगतान के अनुरोध'},
  tickets: {title: 'टिकट'},
  coupons: {
    title: 'कूपन',
  },
  books: {
    title: 'हिसाब की जाँच',
    summary: 'क्या हर वॉलेट अपनी बही से मिलता है?',
  },
  risk: adminRisk,
  audit: adminAudit,
  refusals: {
    slab_loss:
      '{{amount_paise}} के लेन-देन पर कंपनी को {{loss_paise}} का घाटा होगा। दरें सुधारें, या यह घाटा स्वीकार करें।',
    slab_overlap:
      'यह {{min_paise}} से {{max_paise}} वाले स्लैब से टकराता है। दोनों में से एक बदलें।',
    not_promotable: 'सिर्फ़ मंज़ूर KYC वाला चालू रिटेलर ही डिस्ट्रीब्यूटर बन सकता है।',
    adjustment_overdraws:
      'वॉलेट में सिर्फ़ {{balance_paise}} हैं। बैलेंस शून्य से नीचे नहीं जा सकता।',
    wallet_closed:
      'यह खाता बंद हो रहा है या हो चुका है, इसलिए वॉलेट नहीं बदल सकता। हिसाब बैंक से करें।',
    transaction_changed: 'यह लेन-देन अभी बदला है। इसे बंद करके दोबारा देखें।',
  },
  invalid: {
    slab_flat_range: '₹0 से ₹1,000 तक डालें।',
    slab_percent_range: '0 से 100 तक प्रतिशत डालें, जैसे 0.35।',
    slab_bounds_order: 'यह शुरुआती राशि से कम नहीं हो सकती।',
    slab_enquiry_flat: 'पूछताछ में राशि नहीं होती, इसलिए इसकी एक ही तय दर है।',
    upi_address_format: 'UPI पता name@bank जैसा होता है।',
    pan_fee_range: 'फ़ीस ज़्यादा से ज़्यादा ₹5,000 हो सकती है।',
    app_version_format: 'वर्शन 1.2.0 जैसा होता है।',
    https_url_format: 'https:// से शुरू होने वाला पूरा लिंक डालें।',
    adjustment_amount_range: 'एक बार में ज़्यादा से ज़्यादा ₹10,00,000 डालें।',
  },
};
