export const transactions = {
  title: 'History',
  search: 'Reference or last 4 digits',
  service: 'Service',
  status: 'Status',
  allServices: 'All services',
  empty: {
    no_transactions: {
      title: 'No transactions yet',
      message: 'Serve a customer, and the receipt is kept here.',
    },
    filter: {
      title: 'None of this kind',
      message: 'Choose another service or status.',
    },
    search: {
      title: 'Not found',
      message:
        "Enter the whole reference, or the last 4 digits of the customer's account, Aadhaar, card or mobile.",
    },
    not_saved: {
      title: 'Not saved on this phone',
      message: 'Connect to the internet to look in your full history.',
    },
  },
};
