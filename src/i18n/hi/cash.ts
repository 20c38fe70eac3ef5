import type {cash as english} from '../en/cash';

export const cash: typeof english = {
  undo: 'पहले जैसा करें',
  customerLeft: 'ग्राहक जा चुके',
  duplicateTitle: 'पिछला लेन-देन हो चुका है',
  duplicateMessage:
    '{{amount}} का पिछला लेन-देन सफल हुआ था, और उसका नकद अभी अधूरे लेन-देन में है। एक और करें?',
  unfinished: {
    title: 'अधूरे लेन-देन',
    entry: 'अधूरे लेन-देन ({{total}})',
    emptyTitle: 'कुछ अधूरा नहीं है',
    emptyMessage: 'कुछ लंबित नहीं है, और कोई नकद बाकी नहीं है।',
  },
  instructions: {
    give_cash: {
      title: '{{amount}} दें',
      message: 'बैंक ने मंज़ूरी दे दी। ग्राहक को नकद दें।',
    },
    withhold_cash: {
      title: 'नकद न दें',
      message: 'निकासी नहीं हुई।',
    },
    wait_to_give: {
      title: 'रुकें',
      message: 'बैंक का जवाब नहीं आया। अभी नकद अपने पास रखें; यह स्क्रीन अपने आप बदलेगी।',
    },
    collect_cash: {
      title: '{{amount}} लें',
      message: 'भुगतान हो गया। नकद न लिया हो तो ले लें।',
    },
    return_cash: {
      title: '{{amount}} लौटाएँ',
      message: 'पैसे आपके वॉलेट में वापस आ गए। नकद लिया हो तो लौटा दें।',
    },
    recover_cash: {
      title: '{{amount}} वापस लें',
      message:
        'आपके नकद देने के बाद नतीजा बदल गया। यह रकम आपको ग्राहक से वापस लेनी है।',
    },
    wait_for_result: {
      title: 'रुकें',
      message:
        'अभी जवाब नहीं आया। {{amount}} लेकर अपने पास रखें। भुगतान दोबारा न करें; यह स्क्रीन अपने आप बदलेगी।',
    },
    keep_cash: {
      title: '{{amount}} का भुगतान हो गया',
      message: 'लिया हुआ नकद अपने पास रखें।',
    },
    wait_for_review: {
      title: 'रुकें',
      message: 'नतीजे की जाँच हो रही है। तब तक इसके लिए कोई नकद न दें, न लें।',
    },
    wait_for_refund_otp: {
      title: 'रिफ़ंड के लिए OTP चाहिए',
      message:
        'ट्रांसफ़र असफल रहा। भेजने वाले के OTP देने तक {{amount}} बैंक के पास रहेंगे। उनका नकद न लिया हो तो ले लें, और तब तक अपने पास रखें।',
    },
    ask_given: {
      title: 'क्या आपने {{amount}} दिए?',
      message: 'हमें पता नहीं कि ग्राहक को यह नकद मिला या नहीं।',
    },
    ask_held: {
      title: 'क्या {{amount}} आपके पास हैं?',
      message: 'हमें पता नहीं कि ग्राहक का नकद आपके पास है या नहीं।',
    },
  },
  headlines: {
    give_cash: 'इस ग्राहक को आपसे {{amount}} मिलने हैं',
    withhold_cash: '{{amount}} की निकासी नहीं हुई। नकद न दें',
    wait_to_give: '{{amount}} अभी लंबित है',
    collect_cash: 'ग्राहक से {{amount}} लें',
    return_cash: 'ग्राहक को {{amount}} लौटाएँ',
    recover_cash: '{{amount}} वापस लें',
    wait_for_result: '{{amount}} अभी लंबित है',
    keep_cash: '{{amount}} का भुगतान हो गया',
    wait_for_review: '{{amount}} की जाँच हो रही है',
    wait_for_refund_otp: '{{amount}} असफल। रिफ़ंड के लिए भेजने वाले का OTP चाहिए',
    ask_given: 'क्या आपने {{amount}} दिए?',
    ask_held: 'क्या {{amount}} आपके पास हैं?',
  },
  answers: {
    yes: 'हाँ',
    no: 'नहीं',
    gave: '{{amount}} दे दिए',
    returned: '{{amount}} लौटा दिए',
    collected: '{{amount}} ले लिए',
    recovered: '{{amount}} वापस मिले',
    seen: 'ठीक है',
  },
  recorded: {
    given: '{{time}} पर दिए',
    returned: '{{time}} पर लौटाए',
    collected: '{{time}} पर लिए',
    recovered: '{{time}} पर वापस मिले',
    none: 'कोई नकद लिया-दिया नहीं गया',
  },
  refusals: {
    cash_day_closed: 'जवाब केवल उसी दिन बदला जा सकता है।',
  },
};
