import type {rateCard as english} from '../en/rate-card';

export const rateCard: typeof english = {
  introduction:
    'हर सफल लेन-देन पर आपकी कमाई। यह तुरंत वॉलेट में आती है। जो राशि सूची में नहीं है, उस पर कमीशन नहीं मिलता।',
  range: '{{min}} से {{max}}',
  eachEnquiry: 'हर पूछताछ पर',
  gap: '{{range}} पर कमीशन नहीं मिलता।',
  otherOperators: 'बाकी ऑपरेटर और राशियाँ',
  share: 'रिटेलरों से आपका हिस्सा: {{rate}}',
  shareIntroduction:
    'रिटेलर के हर सफल लेन-देन पर आपको भी हिस्सा मिलता है। यह हर रात आपके वॉलेट में आता है।',
  noCommission: 'कोई कमीशन नहीं।',
  transferCharge:
    'शुल्क: राशि का 1%, कम से कम ₹10। यह आपके वॉलेट से कटता है, इसलिए ग्राहक से ले लें।',
  panFee: 'फ़ीस: {{fee}}। यह आपके वॉलेट से कटती है, इसलिए ग्राहक से ले लें।',
};
