import type {adminCoupons as english} from '../en/admin-coupons';

export const adminCoupons: typeof english = {
  title: 'कूपन',
  issue: 'कूपन जारी करें',
  confirm: '{{amount}} का कूपन जारी करें',
  mobile: 'एजेंट का मोबाइल नंबर',
  unknownAgent: 'इस मोबाइल नंबर का कोई एजेंट नहीं है।',
  validity: 'कितने दिन मान्य',
  days: '{{dayCount}} दिन',
  emptyMessage: 'कूपन भुनाने पर उसकी राशि उस एजेंट के वॉलेट में जुड़ती है।',
  invalid: {
    coupon_value_range: 'कूपन ज़्यादा से ज़्यादा ₹10,000 का हो सकता है।',
  },
};
