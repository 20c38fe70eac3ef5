const sums = {
  commission_paise: 2_160_500,
  tax_paise: 43_210,
  monthly_tax_paise: [43_210, 0, 0],
};

export const tdsReport = {
  totals: sums,
  rows: [{...sums, id: 'retailer', pan: 'ABCPE1234F', name: 'Sample Retailer'}],
};
