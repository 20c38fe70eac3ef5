import type {partnerSteps as english} from '../en/partner-steps';

export const partnerSteps: typeof english = {
  confirmOtp: 'OTP जाँचें',
  senderOtpHint: 'बैंक ने इसे भेजने वाले के मोबाइल पर भेजा है।',
  consentMissing: 'आगे बढ़ने के लिए सहमति पर टिक करें।',
  beneficiaryMobile: 'खाताधारक का मोबाइल',
  fields: {
    birth_date: 'जन्म तिथि',
    street: 'मकान और गली',
    town: 'गाँव या शहर',
    district: 'ज़िला',
    postal_code: 'पिन कोड',
  },
  enrolment: {
    title: 'बैंक में रजिस्ट्रेशन',
    requiredTitle: 'पहले बैंक में रजिस्टर करें',
    requiredMessage: 'इस सेवा से पहले बैंक एक बार आपकी पहचान जाँचता है।',
    start: 'शुरू करें',
    intro:
      'अपनी जन्म तिथि और घर का पता लिखें। ये आपके नाम, मोबाइल, ईमेल और PAN के साथ बैंक को जाएँगे।',
    submit: 'बैंक को भेजें',
    done: 'आपका रजिस्ट्रेशन हो गया',
  },
  agentEkyc: {
    title: 'आपकी eKYC',
    intro: 'बैंक आपको OTP भेजेगा, फिर आपका अपना फ़िंगरप्रिंट जाँचेगा।',
    aadhaar: 'आपका आधार नंबर',
    bank: 'आपका बैंक',
    consent: 'इस eKYC के लिए मेरे आधार और फ़िंगरप्रिंट के इस्तेमाल पर मेरी सहमति है।',
    otpTitle: 'आपका OTP',
    otpHint: 'बैंक ने इसे आपके मोबाइल पर भेजा है।',
    otpAccepted: 'OTP सही है। अब अपनी उंगली स्कैन करें।',
    restart: 'फिर से शुरू करें',
  },
  senderEkyc: {
    title: '{{name}} की eKYC',
    intro:
      'बैंक को एक बार भेजने वाले का आधार, पता और फ़िंगरप्रिंट चाहिए। खिड़की इनमें से कुछ नहीं रखती।',
    aadhaar: 'भेजने वाले का आधार नंबर',
    consent: 'इस eKYC के लिए आधार और फ़िंगरप्रिंट के इस्तेमाल पर भेजने वाले की सहमति है।',
    otpHint:
      'बैंक ने इसे भेजने वाले के मोबाइल पर भेजा है। नए OTP के लिए इसे बंद करके फिर स्कैन करें।',
  },
  refund: {sendOtp: 'रिफ़ंड का OTP भेजें', otpTitle: 'रिफ़ंड का OTP'},
  refusals: {
    enrolment_required: 'इस सेवा से पहले बैंक में रजिस्टर करें।',
    enrolment_rejected:
      'बैंक ने यह जानकारी नहीं मानी। इसे अपने PAN कार्ड से मिलाएँ, या सहायता से पूछें।',
    enrolment_in_review:
      'बैंक ने आपकी आधार बैंकिंग अभी चालू नहीं की है। सहायता से पूछें कि और क्या चाहिए।',
    ekyc_rejected: 'बैंक ने eKYC नहीं मानी। आधार नंबर जाँचें और दूसरी उंगली आज़माएँ।',
    remitter_ekyc_required:
      'बैंक को पहले भेजने वाले की eKYC चाहिए। पीछे जाकर उनकी eKYC करें।',
    partner_otp_wrong: 'OTP गलत या पुराना है। इसे जाँचें, या नया मँगाएँ।',
    refund_not_waiting: 'इस ट्रांसफ़र में रिफ़ंड के OTP की ज़रूरत नहीं है।',
    beneficiary_not_registered:
      'बैंक को यह खाता दोबारा चाहिए। भेजने वाले की स्क्रीन पर लौटें और यही खाता फिर से जोड़ें।',
  },
  invalid: {
    partner_otp_format: 'OTP में 4 से 8 अंक होते हैं।',
    beneficiary_mobile_required: 'बैंक को खाताधारक का मोबाइल भी चाहिए।',
  },
};
