import type {auth as english} from '../en/auth';

export const auth: typeof english = {
  tagline: 'आपकी दुकान, सबका बैंक काउंटर',
  signIn: 'साइन इन करें',
  signOut: 'साइन आउट करें',
  newAgent: 'नए हैं? अपनी दुकान रजिस्टर करें',
  registerTitle: 'अपनी दुकान रजिस्टर करें',
  register: 'रजिस्टर करें',
  referralCode: 'डिस्ट्रीब्यूटर कोड (वैकल्पिक)',
  registeredTitle: 'आपकी दुकान रजिस्टर हो गई',
  registeredMessage: 'अपने मोबाइल नंबर और पासवर्ड से साइन इन करें।',
  choosePin: '4 अंकों का PIN चुनें',
  choosePinHint: 'इसी से ऐप खुलेगा और भुगतान पक्का होगा।',
  repeatPin: 'PIN दोबारा डालें',
  pinMismatch: 'दोनों PIN अलग हैं। फिर से चुनें।',
  checking: 'जाँच हो रही है…',
  lockedTitle: 'खाता लॉक है',
  offlineLockTitle: 'खोलने के लिए इंटरनेट चालू करें',
  offlineLockMessage: 'PIN की जाँच ऑनलाइन होती है। ये इस फ़ोन में सेव लेन-देन हैं।',
  savedAt: '{{time}} को सेव किया गया',
  nothingSaved: 'अभी कोई लेन-देन सेव नहीं है।',
  refusals: {
    mobile_taken: 'यह नंबर पहले से रजिस्टर है। साइन इन करें।',
    referral_code_unknown: 'यह कोड किसी डिस्ट्रीब्यूटर का नहीं है। जाँचें या खाली छोड़ें।',
    pin_not_set: 'इस खाते का अभी PIN नहीं बना है। साइन इन करके बनाएँ।',
    current_pin_required: 'इस खाते का PIN पहले से बना है। वही डालें।',
  },
  invalid: {
    wrong_credentials: 'मोबाइल नंबर या पासवर्ड गलत है।',
    wrong_password: 'पासवर्ड गलत है।',
    too_many_passwords: 'कई बार गलत पासवर्ड डाला गया। कुछ मिनट रुकें।',
  },
};
