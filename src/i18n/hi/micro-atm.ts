import type {microAtm as english} from '../en/micro-atm';

export const microAtm: typeof english = {
  amountHint: '₹100 से ₹10,000 तक',
  changeReader: 'जुड़ा है। बदलने के लिए दबाएँ।',
  start: 'कार्ड पढ़ें',
  startForAmount: '{{amount}} के लिए कार्ड पढ़ें',
  withdrawalOf: '{{amount}} की निकासी',
  noDriverTitle: 'कार्ड रीडर अभी नहीं चलते',
  noDriverMessage:
    'खिड़की के इस वर्ज़न में बैंक का कार्ड रीडर सॉफ़्टवेयर नहीं है। पैसे निकालने के लिए आधार निकासी इस्तेमाल करें।',
  openAeps: 'आधार निकासी खोलें',
  stoppedTitle: 'कार्ड पढ़ा नहीं गया',
  nothingTaken: 'ग्राहक के खाते से कोई पैसा नहीं कटा।',
  prompts: {
    connecting: {
      title: 'रीडर से जुड़ रहे हैं',
      message: 'रीडर चालू करके फ़ोन के पास रखें।',
    },
    insert_card: {
      title: 'कार्ड लगाएँ या स्वाइप करें',
      message: 'नतीजा आने तक चिप वाला कार्ड रीडर में लगा रहने दें।',
    },
    use_chip: {
      title: 'चिप की तरफ़ से लगाएँ',
      message: 'इस कार्ड में चिप है। स्वाइप न करें, रीडर में लगाएँ।',
    },
    enter_pin: {
      title: 'ग्राहक कार्ड का PIN डालें',
      message: 'कार्ड लगा रहने दें और रीडर ग्राहक को दें। उनसे PIN कभी न पूछें।',
    },
  },
  problems: {
    cancelled: 'रीडर पर रद्द कर दिया गया।',
    no_input: 'समय पर कार्ड या PIN नहीं डाला गया। फिर कोशिश करें।',
    card_unreadable: 'रीडर कार्ड नहीं पढ़ पाया। चिप पोंछकर फिर कोशिश करें।',
    card_removed: 'कार्ड जल्दी निकाल लिया गया। नतीजा आने तक लगा रहने दें।',
    low_battery: 'रीडर की बैटरी बहुत कम है। चार्ज करके फिर कोशिश करें।',
  },
  invalid: {
    matm_amount_range: '₹100 से ₹10,000 तक की राशि डालें।',
    matm_amount_whole: 'पूरे रुपये डालें, पैसे नहीं।',
  },
};
