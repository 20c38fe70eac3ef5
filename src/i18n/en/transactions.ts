export const transactions = {
  title: 'History',
  search: 'Mobile, reference or last 4',
  service: 'Service',
  status: 'Status',
  allServices: 'All services',
  allDates: 'All dates',
  pickDates: 'Pick dates',
  callSender: 'Call the sender',
  noDialer: 'This phone could not start the call. The number is {{mobile}}.',
  empty: {
    no_transactions: {
      title: 'No transactions yet',
      message: 'Serve a customer, and the receipt is kept here.',
    },
    filter: {
      title: 'None of this kind',
      message: 'Choose another date, service or status.',
    },
    search: {
      title: 'Not found',
      message:
        "Enter the sender's whole mobile number, the whole reference, or the last 4 digits of the customer's account, Aadhaar, card or mobile.",
    },
    search_in_range: {
      title: 'Not found on these dates',
      message: 'Choose All dates, or check what you typed.',
    },
    not_saved: {
      title: 'Not saved on this phone',
      message: 'Connect to the internet to look in your full history.',
    },
  },
};
