import type {admin as english} from '../en/admin';

export const admin: typeof english = {
  refusals: {
    slab_overlap:
      'यह {{min_paise}} से {{max_paise}} वाले स्लैब से टकराता है। दोनों में से एक बदलें।',
    not_promotable: 'सिर्फ़ मंज़ूर KYC वाला चालू रिटेलर ही डिस्ट्रीब्यूटर बन सकता है।',
    adjustment_overdraws:
      'वॉलेट में सिर्फ़ {{balance_paise}} हैं। बैलेंस शून्य से नीचे नहीं जा सकता।',
    wallet_closed:
      'यह खाता बंद हो रहा है या हो चुका है, इसलिए वॉलेट नहीं बदल सकता। हिसाब बैंक से करें।',
    transaction_changed: 'यह लेन-देन अभी बदला है। इसे बंद करके दोबारा देखें।',
  },
  invalid: {
    slab_flat_range: '₹0 से ₹1,000 तक डालें।',
    slab_percent_range: '0 से 100 तक प्रतिशत डालें, जैसे 0.35।',
    slab_bounds_order: 'यह शुरुआती रकम से कम नहीं हो सकती।',
    slab_enquiry_flat: 'पूछताछ में रकम नहीं होती, इसलिए इसकी एक ही तय दर है।',
    upi_address_format: 'UPI पता name@bank जैसा होता है।',
    pan_fee_range: 'फ़ीस ज़्यादा से ज़्यादा ₹5,000 हो सकती है।',
    https_url_format: 'https:// से शुरू होने वाला पूरा लिंक डालें।',
    adjustment_amount_range: 'एक बार में ज़्यादा से ज़्यादा ₹10,00,000 डालें।',
  },
};
