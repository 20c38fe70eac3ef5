import type {profile as english} from '../en/profile';

export const profile: typeof english = {
  title: 'प्रोफ़ाइल',
  role: 'भूमिका',
  account: 'खाता',
  contactTitle: 'संपर्क की जानकारी',
  contactNote:
    'आपका नाम, मोबाइल नंबर और PAN, KYC का हिस्सा हैं और यहाँ नहीं बदले जा सकते।',
  changePassword: 'पासवर्ड बदलें',
  changePin: 'PIN बदलें',
  currentPassword: 'मौजूदा पासवर्ड',
  newPassword: 'नया पासवर्ड',
  currentPin: 'मौजूदा PIN',
  newPin: 'नया PIN',
  repeatPin: 'नया PIN दोबारा',
  otherPhones: 'इससे आप बाकी सभी फ़ोन से साइन आउट हो जाएँगे।',
  saved: {
    contact: 'संपर्क की जानकारी सेव हो गई।',
    password: 'पासवर्ड बदल गया।',
    pin: 'PIN बदल गया।',
  },
  signOutTitle: 'साइन आउट करें?',
  signOutMessage: 'इस फ़ोन में सेव हिस्ट्री हट जाएगी। आपका खाता और वॉलेट वैसे ही रहेंगे।',
  signOutUnresolved:
    'एक लेन-देन की जाँच अभी चल रही है। इसी फ़ोन पर दोबारा साइन इन करने पर नतीजा दिखेगा।',
  recovery: {
    forgotPassword: 'पासवर्ड भूल गए',
    firstSignIn: 'पहली बार साइन इन',
    forgotPin: 'PIN भूल गए',
    sendOtp: 'OTP भेजें',
    setPassword: 'पासवर्ड सेट करें',
    setPin: 'PIN सेट करें',
    passwordIntro:
      'इसके लिए SMS का OTP और आपका PIN चाहिए। पासवर्ड और PIN दोनों भूल गए हों, तो ऑफ़िस से खाता रीसेट कराएँ।',
    firstSignInIntro:
      'डिस्ट्रीब्यूटर ने जोड़ा है, या ऑफ़िस ने खाता रीसेट किया है? SMS के OTP से अपना पासवर्ड चुनें।',
    pinIntro:
      'इसके लिए आपका पासवर्ड और SMS का OTP चाहिए। पासवर्ड और PIN दोनों भूल गए हों, तो ऑफ़िस से खाता रीसेट कराएँ।',
  },
  deletion: {
    title: 'खाता हटाएँ',
    explanation:
      'आपका नाम, संपर्क, बैंक खाता, टिकट और फ़ोटो हटा दिए जाएँगे। कानून के अनुसार लेन-देन के रिकॉर्ड बिना आपके नाम के रखे जाएँगे। TDS कटा है तो टैक्स रिटर्न के लिए आपका नाम और PAN रखे जाएँगे। इसे वापस नहीं किया जा सकता।',
    blockersTitle: 'पहले यह करें',
    moveToBank: '{{amount}} बैंक में भेजें',
    confirm: 'मेरा खाता हटाएँ',
    closingTitle: 'आपका खाता बंद हो रहा है',
    closingMessage:
      'पैसे बैंक में पहुँचते ही खाता हट जाएगा। वह भुगतान नामंज़ूर हुआ, तो खाता चालू रहेगा।',
    deleted: 'आपका खाता हटा दिया गया।',
  },
  refusals: {
    mobile_unknown: 'इस नंबर से कोई खाता नहीं है।',
    password_proof_required: 'अपना पासवर्ड फिर से डालें।',
    debt_outstanding: 'आप पर कंपनी का बकाया है। पहले पैसे जोड़कर उसे चुकाएँ।',
    wallet_not_empty: 'आपके वॉलेट में अभी पैसे हैं।',
    items_pending: 'कोई लेन-देन या टॉप-अप अभी लंबित है। उसके पूरा होने तक रुकें।',
    earnings_unsettled:
      'रिटेलरों से आपकी कमाई का हिसाब बाकी है। जो बनता है, वह आज रात वॉलेट में आएगा। आप पर कुछ बाकी हो तो कमाई में जाकर चुकाएँ।',
    downline_not_empty:
      'आपके पास अभी रिटेलर हैं। उन्हें दूसरे डिस्ट्रीब्यूटर से जोड़ने के लिए सहायता से कहें।',
    last_admin: 'आप अकेले एडमिन हैं। पहले दूसरा एडमिन जोड़ें।',
  },
  invalid: {
    pin_guessable: 'यह बहुत आसान है। 0000 या 1234 जैसा PIN न रखें।',
    pin_unchanged: 'यही आपका अभी का PIN है। कोई दूसरा चुनें।',
    pins_differ: 'दोनों PIN अलग हैं।',
  },
};
