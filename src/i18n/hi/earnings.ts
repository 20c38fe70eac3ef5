import type {earnings as english} from '../en/earnings';

export const earnings: typeof english = {
  title: 'कमाई',
  earned: 'रिटेलरों से कमाई',
  volume: 'उनका कारोबार',
  volumeOf: '{{amount}} के कारोबार पर',
  period: 'अवधि',
  today: 'आज',
  yesterday: 'कल',
  thisMonth: 'इस महीने',
  groups: {retailer: 'रिटेलर के हिसाब से', service: 'सेवा के हिसाब से'},
  nextPayment: '{{amount}} आज रात आपके वॉलेट में आएँगे। TDS लागू हो तो इसी में से कटेगा।',
  overpaid:
    'आपको मिले {{amount}} उन लेन-देन के थे जो बाद में वापस हो गए। यह आपकी अगली कमाई से कटेगा।',
  repay: 'वॉलेट से चुकाएँ',
  reversed: 'वापस हुई कमाई',
  emptyTitle: 'इस अवधि में कोई कमाई नहीं',
  emptyMessage: 'रिटेलर के हर लेन-देन में आपका हिस्सा एक मिनट में यहाँ दिखता है।',
  export: 'कमाई की फ़ाइल लें',
  exportMessages: {
    retailer: 'Excel के लिए फ़ाइल, जिसमें इस अवधि के हर रिटेलर की एक लाइन है।',
    service: 'Excel के लिए फ़ाइल, जिसमें इस अवधि की हर सेवा की एक लाइन है।',
  },
  home: {
    title: 'आपका नेटवर्क',
    today: 'आज की कमाई',
    thisMonth: 'इस महीने की कमाई',
    waiting: 'आपका फ़ैसला बाकी है',
    andMore: '{{names}} और अन्य',
  },
  allRetailers: 'सभी',
  monthVolume: 'इस महीने {{amount}}',
  inWallet: 'वॉलेट में',
  inactiveSince: '{{date}} से काम बंद',
  alerts: {
    lowBalance: {
      title: 'कम बैलेंस',
      rule: 'जिन रिटेलरों के वॉलेट में {{amount}} से कम है, वे यहाँ दिखते हैं।',
    },
    inactive: {
      title: 'काम नहीं कर रहे',
      rule: 'जिन रिटेलरों ने {{days}} दिन से लेन-देन नहीं किया, वे यहाँ दिखते हैं।',
    },
  },
  noAlert: 'अभी कोई नहीं',
  refusals: {
    earnings_changed: 'राशि अब {{amount_paise}} है। इसे बंद करके फिर से देखें।',
  },
};
