import type {adminHome as english} from '../en/admin-home';

export const adminHome: typeof english = {
  backOffice: 'बैक ऑफ़िस',
  groups: {
    services: 'सेवाएँ और एजेंट',
    money: 'पैसा',
    company: 'कंपनी',
  },
  setup: {
    title: 'सेट करना बाकी है',
    partners: {
      title: 'पार्टनर जोड़ें',
      message: 'जब तक आपका इंजीनियर पार्टनर नहीं जोड़ता, कोई सेवा नहीं चलेगी।',
    },
    account: {
      title: 'एजेंट पैसे कहाँ भेजें, यह जोड़ें',
      message: 'कंपनी का UPI पता या बैंक खाता।',
    },
    slabs: {
      title: 'कमीशन स्लैब तय करें',
      message: 'इन पर एजेंट को कुछ नहीं मिलता: {{services}}',
    },
    supportPhone: {
      title: 'सहायता का फ़ोन नंबर जोड़ें',
      message: 'जो साइन इन नहीं कर पाते, वे इस पर फ़ोन करते हैं।',
    },
    messaging: {
      title: 'मैसेजिंग लिंक जोड़ें',
      message: 'एजेंट इसे सहायता से खोलते हैं।',
    },
    openingBalances: {
      title: 'शुरुआती बैलेंस दर्ज करें',
      message: 'शुरू में बैंक और हर पार्टनर के पास कितना है।',
    },
  },
  notice: {
    title: 'एजेंटों के लिए सूचना',
    summary: 'हर एजेंट के डैशबोर्ड पर एक संदेश',
    current: 'एजेंटों को यह {{time}} तक दिखेगी',
    text: 'संदेश',
    textHint: 'एजेंटों को यह वैसा ही दिखेगा जैसा आप लिखेंगे। पिछली सूचना हट जाएगी।',
    duration: 'कब तक दिखाएँ',
    durations: {
      hours6: '6 घंटे',
      hours24: '1 दिन',
      hours72: '3 दिन',
      hours168: '7 दिन',
    },
    post: 'सूचना लगाएँ',
    remove: 'सूचना हटाएँ',
  },
  pause: {
    message: 'आपका कारण एजेंटों को उनके डैशबोर्ड पर दिखेगा।',
    bankDown: 'बैंक का सर्वर बंद है',
    maintenance: 'मेंटेनेंस चल रहा है, जल्द चालू होगी',
  },
  newDistributor: 'नया डिस्ट्रीब्यूटर',
  refusals: {
    coupon_agent_disabled: 'यह खाता बंद है। कूपन देने से पहले इसे चालू करें।',
  },
};
