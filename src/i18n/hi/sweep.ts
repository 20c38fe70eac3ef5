import type {sweep as english} from '../en/sweep';

export const sweep: typeof english = {
  title: 'शाम का ऑटो ट्रांसफ़र',
  on: 'चालू',
  off: 'बंद',
  introduction: 'हर शाम तय राशि वॉलेट में रहेगी और बाकी अपने आप आपके बैंक में चली जाएगी।',
  rule: '{{time}} पर {{amount}} रखें, बाकी बैंक में भेजें',
  time: 'रोज़ का समय',
  keep: 'वॉलेट में रखें',
  keepHint: 'जितना कल काम शुरू करने के लिए चाहिए। 0 रखने पर सब चला जाएगा।',
  save: 'ऑटो ट्रांसफ़र सेव करें',
  turnOff: 'बंद करें',
  sentBy: 'किसने भेजा',
  skipped: 'शाम के ऑटो ट्रांसफ़र में कुछ नहीं गया',
  skipReasons: {
    nothing_to_move: 'वॉलेट में रखने वाली राशि से ऊपर ₹100 से कम थे।',
    missed: 'यह समय पर नहीं चल सका। आप पैसे खुद भेज सकते हैं।',
  },
};
