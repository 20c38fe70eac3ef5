import type {wallet as english} from '../en/wallet';

export const wallet: typeof english = {
  enlargePhoto: 'बड़ा करके देखें: {{label}}',
  refusals: {
    photo_quota: 'एक दिन में {{limit}} फ़ोटो भेज सकते हैं। फ़ोटो हटाएँ या कल कोशिश करें।',
    photo_missing: 'फ़ोटो हम तक नहीं पहुँची। उसे फिर से जोड़ें।',
    utr_used: 'यह UTR दूसरे अनुरोध में लग चुका है। नंबर जाँचें।',
    upi_not_configured: 'UPI से पैसे डालना अभी चालू नहीं है। बैंक में जमा करें।',
    distributor_unavailable:
      'आपके डिस्ट्रीब्यूटर अभी अनुरोध नहीं ले सकते। कंपनी को भुगतान करें।',
    coupon_redeemed: 'यह कूपन पहले ही भुनाया जा चुका है।',
    coupon_expired: 'इस कूपन की तारीख निकल चुकी है।',
  },
  invalid: {
    utr_format: 'UTR में 6 से 22 अक्षर और अंक होते हैं।',
    upi_amount_range:
      'UPI से ₹1 से ₹1,00,000 तक डाल सकते हैं। ज़्यादा के लिए बैंक में जमा करें।',
    coupon_value_range: 'कूपन ज़्यादा से ज़्यादा ₹10,000 का हो सकता है।',
  },
};
