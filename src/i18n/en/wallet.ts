export const wallet = {
  enlargePhoto: 'Enlarge: {{label}}',
  refusals: {
    photo_quota:
      'You can send {{limit}} photos a day. Remove the photo, or try tomorrow.',
    photo_missing: 'The photo did not reach us. Add it again.',
    utr_used: 'This UTR is already used in another request. Check the number.',
    upi_not_configured: 'UPI top-up is not set up yet. Use a bank deposit.',
    distributor_unavailable:
      'Your distributor cannot take requests now. Pay the company instead.',
    coupon_redeemed: 'This coupon is already redeemed.',
    coupon_expired: 'This coupon has expired.',
  },
  invalid: {
    utr_format: 'A UTR has 6 to 22 letters and digits.',
    upi_amount_range:
      'UPI allows ₹1 to ₹1,00,000. For more, use a bank deposit.',
    coupon_value_range: 'A coupon can be worth at most ₹10,000.',
  },
};
