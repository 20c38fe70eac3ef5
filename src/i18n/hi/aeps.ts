import type {aeps as english} from '../en/aeps';

export const aeps: typeof english = {
  title: 'आधार बैंकिंग',
  type: 'प्रकार',
  types: {
    aeps_cw: 'निकासी',
    aeps_cd: 'जमा',
    aeps_be: 'बैलेंस',
    aeps_ms: 'स्टेटमेंट',
  },
  aadhaar: 'आधार नंबर',
  bank: 'बैंक',
  frequentBanks: 'ज़्यादा इस्तेमाल वाले बैंक',
  takeCashFirst: 'पहले नकद लेकर गिन लें। यह राशि आपके वॉलेट से कटेगी।',
  outage: {
    mark: 'पिछले {{attempt_count}} में से {{failed_count}} फ़ेल हुए',
    warning:
      'इस बैंक में दिक्कत है: पिछले {{attempt_count}} में से {{failed_count}} फ़ेल हुए।',
  },
  customerMobile: 'ग्राहक का मोबाइल',
  consent: 'ग्राहक इस लेन-देन के लिए अपने आधार और फ़िंगरप्रिंट के इस्तेमाल पर सहमत है।',
  scan: 'उंगली स्कैन करें',
  scanForAmount: '{{amount}} के लिए स्कैन करें',
  scanBlockers: {
    offline: 'स्कैन के लिए इंटरनेट चालू करें।',
    aadhaar: 'स्कैन के लिए सही आधार डालें।',
    bank_id: 'स्कैन के लिए बैंक चुनें।',
    customer_mobile: 'स्कैन के लिए मोबाइल नंबर डालें।',
    amount_paise: 'स्कैन के लिए सही राशि डालें।',
    low_balance: 'स्कैन के लिए वॉलेट में {{amount}} और डालें।',
    consent: 'स्कैन के लिए सहमति पर टिक करें।',
  },
  weakTitle: 'फ़िंगरप्रिंट हल्का आया',
  weakMessage: 'हो सकता है यह न मिले। उंगली पोंछकर सीधी दबाएँ।',
  useWeak: 'इसी से आगे बढ़ें',
  otpTitle: 'ग्राहक का OTP',
  otpHint: 'इस राशि के लिए बैंक ग्राहक के आधार से जुड़े मोबाइल पर OTP भेजता है।',
  agentTitle: 'पहले अपनी पहचान कराएँ',
  agentMessage:
    'बैंक को दिन में एक बार आपका फ़िंगरप्रिंट चाहिए। ग्राहक का नहीं, अपना आधार डालें।',
  customerKept: 'ग्राहक की भरी हुई जानकारी अगले चरण के लिए रखी है।',
  agentScan: 'मेरी उंगली स्कैन करें',
  idle: {
    title: 'दोबारा मंज़ूरी चाहिए',
    request: 'मंज़ूरी माँगें',
    sentTitle: 'अनुरोध भेज दिया',
    sentMessage:
      'कंपनी की मंज़ूरी मिलते ही यह स्क्रीन खुल जाएगी। आपकी बाकी सेवाएँ चालू हैं।',
  },
  locationTitle: 'लोकेशन ज़रूरी है',
  location: {
    denied:
      'आधार बैंकिंग के लिए बैंक को यह चाहिए। सेटिंग में अनुमतियाँ खोलकर लोकेशन की अनुमति दें।',
    unavailable: 'फ़ोन की क्विक सेटिंग में लोकेशन चालू करें।',
    timeout: 'लोकेशन नहीं मिली। दरवाज़े या खिड़की के पास जाएँ।',
  },
  refusals: {
    aeps_approval_required:
      'आपने तीन महीने से आधार बैंकिंग नहीं की, इसलिए कंपनी की मंज़ूरी दोबारा चाहिए।',
    aeps_daily_limit:
      'आपकी {{limit_paise}} की रोज़ की सीमा में केवल {{remaining_paise}} बचे हैं। ज़्यादा चाहिए तो सहायता से पूछें।',
    agent_fingerprint_required: 'पहले आज के लिए अपना फ़िंगरप्रिंट सत्यापित करें।',
    agent_fingerprint_rejected:
      'बैंक आपकी पहचान नहीं कर पाया। आधार और बैंक जाँचें, या दूसरी उंगली लगाएँ।',
  },
  invalid: {
    aeps_amount_range: '₹100 से ₹10,000 तक की राशि डालें।',
    aeps_amount_multiple: 'राशि ₹50 के गुणज में होनी चाहिए।',
    consent_required: 'ग्राहक की सहमति ज़रूरी है।',
    customer_mobile_required: 'बैंक को अब यह नंबर भी चाहिए।',
    capture_invalid: 'स्कैन अधूरा रहा। फिर स्कैन करें।',
    customer_otp_required: 'इस राशि के लिए ग्राहक का OTP चाहिए। फिर स्कैन करें।',
  },
};
