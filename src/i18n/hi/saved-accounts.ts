import type {savedAccounts as english} from '../en/saved-accounts';

export const savedAccounts: typeof english = {
  title: 'सेव किए खाते',
  consent: 'ग्राहक अगली बार के लिए यह जानकारी इस दुकान पर सेव करने को सहमत है।',
  notSaved: 'यह जानकारी सेव नहीं हुई। अगली बार फिर से टिक करें।',
  searchHint: 'नाम या आखिरी 4 अंक',
  number: 'नंबर',
  lastPayment: 'पिछली बार: {{date}} को {{amount}}',
  more: '{{total}} में से {{shown}} दिख रहे हैं। बाकी के लिए खोजें।',
  emptyTitle: 'अभी कुछ सेव नहीं है',
  emptyMessage: 'भुगतान के समय ग्राहक से पूछें, और जानकारी सेव करने के लिए टिक करें।',
  enterDetails: 'जानकारी भरें',
  noMatchTitle: 'कोई खाता नहीं मिला',
  noMatchMessage: 'नाम, आखिरी 4 अंक या पूरा नंबर डालकर देखें।',
  removeLabel: '{{name}} हटाएँ',
  removeTitle: 'यह खाता हटाएँ?',
  removeMessage: 'इसकी सेव की हुई जानकारी मिट जाएगी। पुरानी रसीदें बनी रहेंगी।',
  remove: 'हटाएँ',
  refusals: {
    saved_account_outdated:
      'कंपनी अब यह सेव की हुई जानकारी नहीं मान रही। इसे नए सिरे से भरकर फिर सेव करें।',
  },
};
