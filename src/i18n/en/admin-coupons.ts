export const adminCoupons = {
  title: 'Coupons',
  issue: 'Issue a coupon',
  confirm: 'Issue {{amount}} coupon',
  mobile: 'Agent’s mobile number',
  unknownAgent: 'No agent has this mobile number.',
  validity: 'Valid for',
  days: '{{dayCount}} days',
  emptyMessage:
    'A coupon adds its value to one agent’s wallet when they redeem it.',
  invalid: {
    coupon_value_range: 'A coupon can be worth at most ₹10,000.',
  },
};
