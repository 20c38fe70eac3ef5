import type {tax as english} from '../en/tax';

export const tax: typeof english = {
  title: 'कमीशन और टैक्स',
  link: 'टैक्स (TDS)',
  year: 'वित्त वर्ष',
  yearCommission: '{{year}} का कमीशन',
  withheld: 'TDS कटा',
  afterTax: 'TDS के बाद',
  taxAmount: 'TDS {{amount}}',
  priorTax: 'ऐप के बाहर कटा TDS',
  parts: {
    transactions: 'रिपोर्ट में दिखा कमीशन',
    earnings: 'रिटेलरों के कारोबार से मिला',
    shifted: 'दूसरे साल में आए नतीजे',
    prior: 'ऐप के बाहर का कमीशन',
  },
  rule: 'अप्रैल से मार्च का कमीशन {{threshold}} से ऊपर जाने पर पूरे कमीशन का {{percent}}% टैक्स (TDS) कटता है और आपके PAN पर जमा होता है। यह सिर्फ़ कमीशन से कटता है।',
  unpaid: '{{amount}} TDS और, आपके अगले कमीशन से कटेगा',
  deferred:
    'कमीशन से TDS कटने के बाद एक लेन-देन वापस हो गया। वे {{amount}} आपके अगले कमीशन से कटेंगे।',
  emptyTitle: 'इस साल अभी कोई कमीशन नहीं',
};
