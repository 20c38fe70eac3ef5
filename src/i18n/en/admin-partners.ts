export const adminPartners = {
  lowBalanceTitle: 'Low balance at {{partner}}',
  lowBalanceMessage:
    "Payments are failing, most recently on {{time}}. Add money to the company's account there.",
  dismiss: 'I have added money',
};
