import type {Language} from '../format';
import type {Service} from '../services';
import type {DisplayStatus, PayloadField} from '../records/transaction';

type ReceiptField =
  | PayloadField
  | 'date'
  | 'reference'
  | 'charge'
  | 'convenience_fee'
  | 'total'
  | 'account_balance';

interface ReceiptLabels {
  services: Record<Service, string>;
  statuses: Record<DisplayStatus, string>;
  /** What `customer_ref` is the end of. */
  customerRefs: Record<Service, string>;
  fields: Record<ReceiptField, string>;
  emptyStatement: string;
  bankRefundNote: string;
  refundOtpNote: string;
  footer: string;
}

/** Receipt wording lives here because the app and the server's PDFs share it. */
export const RECEIPT_LABELS: Record<Language, ReceiptLabels> = {
  en: {
    services: {
      aeps_cw: 'Aadhaar withdrawal',
      aeps_cd: 'Aadhaar deposit',
      aeps_be: 'Balance enquiry',
      aeps_ms: 'Mini statement',
      dmt: 'Money transfer',
      matm: 'Micro ATM',
      recharge: 'Mobile recharge',
      dth: 'DTH recharge',
      bill: 'Bill payment',
      pan: 'PAN application',
    },
    statuses: {
      pending: 'Pending',
      success: 'Successful',
      failed: 'Failed',
      reversed: 'Reversed',
    },
    customerRefs: {
      aeps_cw: 'Aadhaar',
      aeps_cd: 'Aadhaar',
      aeps_be: 'Aadhaar',
      aeps_ms: 'Aadhaar',
      dmt: 'Account',
      matm: 'Card',
      recharge: 'Mobile',
      dth: 'Subscriber ID',
      bill: 'Customer ID',
      pan: 'Aadhaar',
    },
    fields: {
      remitter_name: 'Sender',
      beneficiary_name: 'Sent to',
      customer_name: 'Customer',
      applicant_name: 'Applicant',
      bank_name: 'Bank',
      ifsc: 'IFSC',
      transfer_mode: 'Mode',
      card_network: 'Card type',
      operator_name: 'Operator',
      circle_name: 'Circle',
      biller_name: 'Biller',
      bill_number: 'Bill number',
      pan_form: 'Form',
      ack_no: 'Acknowledgement',
      terminal_id: 'Terminal',
      bank_reference: 'Bank reference',
      operator_reference: 'Operator reference',
      bill_reference: 'Bill system reference',
      approval_number: 'Approval number',
      date: 'Date',
      reference: 'Reference',
      charge: 'Charge',
      convenience_fee: 'Convenience fee',
      total: 'Total',
      account_balance: 'Account balance',
    },
    emptyStatement: 'The bank sent no recent entries.',
    bankRefundNote:
      'If your account was debited, your bank must refund it within 5 days.',
    refundOtpNote:
      'This transfer failed. For your refund, come to this shop with your mobile.',
    footer: 'Served with Khidki',
  },
  hi: {
    services: {
      aeps_cw: 'आधार निकासी',
      aeps_cd: 'आधार जमा',
      aeps_be: 'बैलेंस जाँच',
      aeps_ms: 'मिनी स्टेटमेंट',
      dmt: 'मनी ट्रांसफ़र',
      matm: 'माइक्रो ATM',
      recharge: 'मोबाइल रिचार्ज',
      dth: 'DTH रिचार्ज',
      bill: 'बिल भुगतान',
      pan: 'PAN आवेदन',
    },
    statuses: {
      pending: 'लंबित',
      success: 'सफल',
      failed: 'असफल',
      reversed: 'वापस हुआ',
    },
    customerRefs: {
      aeps_cw: 'आधार',
      aeps_cd: 'आधार',
      aeps_be: 'आधार',
      aeps_ms: 'आधार',
      dmt: 'खाता',
      matm: 'कार्ड',
      recharge: 'मोबाइल',
      dth: 'सब्सक्राइबर ID',
      bill: 'ग्राहक ID',
      pan: 'आधार',
    },
    fields: {
      remitter_name: 'भेजने वाले',
      beneficiary_name: 'पाने वाले',
      customer_name: 'ग्राहक',
      applicant_name: 'आवेदक',
      bank_name: 'बैंक',
      ifsc: 'IFSC',
      transfer_mode: 'माध्यम',
      card_network: 'कार्ड का प्रकार',
      operator_name: 'ऑपरेटर',
      circle_name: 'सर्कल',
      biller_name: 'बिलर',
      bill_number: 'बिल नंबर',
      pan_form: 'फ़ॉर्म',
      ack_no: 'पावती नंबर',
      terminal_id: 'टर्मिनल',
      bank_reference: 'बैंक रेफ़रेंस',
      operator_reference: 'ऑपरेटर रेफ़रेंस',
      bill_reference: 'बिल सिस्टम रेफ़रेंस',
      approval_number: 'स्वीकृति नंबर',
      date: 'तारीख',
      reference: 'रेफ़रेंस',
      charge: 'शुल्क',
      convenience_fee: 'सुविधा शुल्क',
      total: 'कुल',
      account_balance: 'खाते का बैलेंस',
    },
    emptyStatement: 'बैंक ने कोई हाल की एंट्री नहीं भेजी।',
    bankRefundNote: 'अगर खाते से पैसे कटे हैं, तो आपके बैंक को 5 दिन में लौटाने होंगे।',
    refundOtpNote:
      'यह ट्रांसफ़र असफल रहा। रिफ़ंड के लिए अपना मोबाइल लेकर इस दुकान पर आएँ।',
    footer: 'खिड़की की सेवा',
  },
};
