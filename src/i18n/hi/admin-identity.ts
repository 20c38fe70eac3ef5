import type {adminIdentity as english} from '../en/admin-identity';

export const adminIdentity: typeof english = {
  changeMobile: {
    title: 'मोबाइल नंबर बदलें',
    newMobile: 'नया मोबाइल नंबर',
    message:
      'पहले पक्का करें कि माँग खुद एजेंट की है। पुराने नंबर पर SMS जाएगा, एजेंट साइन आउट हो जाएँगे, और एक दिन तक उनका पेआउट तुरंत नहीं होगा।',
    done: 'नंबर बदल गया। उनका पासवर्ड और PIN वही हैं।',
  },
  sharedPans: {
    title: 'एक PAN, कई खाते',
    summary: 'एक ही PAN पर पुरानी मंज़ूरियाँ',
    intro:
      'ये खाते तब मंज़ूर हुए थे जब एक PAN पर कई खाते हो सकते थे, और अब भी चालू हैं। जो चालू नहीं रहना चाहिए, उसका KYC नामंज़ूर करें।',
    emptyTitle: 'कोई PAN दो खातों पर नहीं है',
  },
  supportPhoneHint: 'जो साइन इन नहीं कर पाते, उन्हें दिखता है।',
  invalid: {
    phone_format: 'फ़ोन नंबर में 8 से 13 अंक होते हैं।',
  },
};
