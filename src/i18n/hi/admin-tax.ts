import type {adminTax as english} from '../en/admin-tax';

export const adminTax: typeof english = {
  title: 'PAN के हिसाब से TDS',
  summary: 'TDS रिटर्न के लिए हर तिमाही का टैक्स',
  quarter: 'तिमाही',
  panCount: 'कुल PAN',
  search: 'PAN या नाम',
  noPan: 'PAN नहीं है',
  emptyTitle: 'इस तिमाही में कोई TDS नहीं',
  emptyMessage:
    'साल का कमीशन कंपनी की सेटिंग में दी सीमा से ऊपर जाने पर एजेंट यहाँ दिखेंगे।',
  settingsHint:
    'बदलाव हर एजेंट के अगले कमीशन से, पूरे चालू साल पर लागू होगा। कट चुका टैक्स वापस नहीं होता।',
  prior: {
    open: 'पहले कटा टैक्स दर्ज करें',
    title: 'पहले कटा टैक्स',
    explanation:
      'पूरे साल का जोड़ भरें। यह पिछली एंट्री की जगह लेगा और सिर्फ़ आगे की कटौती बदलेगा। कोई पैसा इधर-उधर नहीं होगा, और तिमाही रिपोर्ट में यह नहीं आएगा।',
    commissionHint: 'सिर्फ़ वह कमीशन जो इस ऐप की बही में नहीं है',
    save: 'सेव करें',
  },
  refusals: {
    tax_exceeds_commission:
      'टैक्स साल के कमीशन {{commission_paise}} से ज़्यादा नहीं हो सकता।',
  },
};
