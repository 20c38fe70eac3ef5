import type {transactions as english} from '../en/transactions';

export const transactions: typeof english = {
  title: 'हिस्ट्री',
  search: 'रेफ़रेंस या आखिरी 4 अंक',
  service: 'सेवा',
  status: 'स्थिति',
  allServices: 'सभी सेवाएँ',
  empty: {
    no_transactions: {
      title: 'अभी कोई लेन-देन नहीं',
      message: 'ग्राहक का काम करने पर उसकी रसीद यहाँ मिलेगी।',
    },
    filter: {title: 'ऐसा कोई लेन-देन नहीं', message: 'दूसरी सेवा या स्थिति चुनें।'},
    search: {
      title: 'नहीं मिला',
      message:
        'पूरा रेफ़रेंस लिखें, या ग्राहक के खाते, आधार, कार्ड या मोबाइल के आखिरी 4 अंक।',
    },
    not_saved: {
      title: 'इस फ़ोन में सेव नहीं है',
      message: 'पूरी हिस्ट्री में देखने के लिए इंटरनेट चालू करें।',
    },
  },
};
