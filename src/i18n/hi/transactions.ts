import type {transactions as english} from '../en/transactions';

export const transactions: typeof english = {
  title: 'हिस्ट्री',
  search: 'मोबाइल, रेफ़रेंस या आखिरी 4 अंक',
  service: 'सेवा',
  status: 'स्थिति',
  allServices: 'सभी सेवाएँ',
  allDates: 'सभी तारीखें',
  pickDates: 'तारीख चुनें',
  callSender: 'भेजने वाले को कॉल करें',
  noDialer: 'इस फ़ोन से कॉल नहीं लग सकी। नंबर {{mobile}} है।',
  empty: {
    no_transactions: {
      title: 'अभी कोई लेन-देन नहीं',
      message: 'ग्राहक का काम करने पर उसकी रसीद यहाँ मिलेगी।',
    },
    filter: {
      title: 'ऐसा कोई लेन-देन नहीं',
      message: 'दूसरी तारीख, सेवा या स्थिति चुनें।',
    },
    search: {
      title: 'नहीं मिला',
      message:
        'भेजने वाले का पूरा मोबाइल नंबर या पूरा रेफ़रेंस लिखें, या ग्राहक के खाते, आधार, कार्ड या मोबाइल के आखिरी 4 अंक।',
    },
    search_in_range: {
      title: 'इन तारीखों में नहीं मिला',
      message: '“सभी तारीखें” चुनें, या जो लिखा है उसे जाँच लें।',
    },
    not_saved: {
      title: 'इस फ़ोन में सेव नहीं है',
      message: 'पूरी हिस्ट्री में देखने के लिए इंटरनेट चालू करें।',
    },
  },
};
