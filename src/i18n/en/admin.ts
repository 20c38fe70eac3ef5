export const admin = {
  refusals: {
    slab_overlap:
      'This overlaps the slab for {{min_paise}} to {{max_paise}}. Change one of them.',
    not_promotable:
      'Only an active retailer with approved KYC can become a distributor.',
    adjustment_overdraws:
      'The wallet holds only {{balance_paise}}. It cannot go below zero.',
    wallet_closed:
      'This account is closing or closed, so its wallet cannot change. Settle the money by bank.',
    transaction_changed:
      'This transaction has just changed. Close this and look at it again.',
  },
  invalid: {
    slab_flat_range: 'Enter ₹0 to ₹1,000.',
    slab_percent_range: 'Enter a percentage from 0 to 100, like 0.35.',
    slab_bounds_order: 'This cannot be less than the From amount.',
    slab_enquiry_flat: 'An enquiry has no amount, so it pays one flat rate.',
    upi_address_format: 'A UPI address looks like name@bank.',
    pan_fee_range: 'The fee can be at most ₹5,000.',
    https_url_format: 'Enter a full link that starts with https://',
    adjustment_amount_range: 'One adjustment can be at most ₹10,00,000.',
  },
};
