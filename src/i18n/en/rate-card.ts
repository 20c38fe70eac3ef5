export const rateCard = {
  introduction:
    'What you earn on each successful transaction. It goes to your wallet at once. Amounts not listed earn nothing.',
  range: '{{min}} to {{max}}',
  eachEnquiry: 'Each enquiry',
  gap: '{{range}} earns no commission.',
  otherOperators: 'Other operators and amounts',
  share: 'Your share from retailers: {{rate}}',
  shareIntroduction:
    "You also get a share of each retailer's successful transaction. It reaches your wallet every night.",
  noCommission: 'No commission.',
  transferCharge:
    'Charge: 1% of the amount, at least ₹10. Your wallet pays it, so collect it from the customer.',
  panFee: 'Fee: {{fee}}. Your wallet pays it, so collect it from the customer.',
};
