export const microAtm = {
  amountHint: '₹100 to ₹10,000',
  changeReader: 'Paired. Tap to change.',
  start: 'Read card',
  startForAmount: 'Read card for {{amount}}',
  withdrawalOf: '{{amount}} withdrawal',
  noDriverTitle: 'Card readers are not supported yet',
  noDriverMessage:
    "This version of Khidki does not include the bank's card reader software. Use Aadhaar cash for withdrawals.",
  openAeps: 'Open Aadhaar cash',
  stoppedTitle: 'The card was not read',
  nothingTaken: "No money was taken from the customer's account.",
  prompts: {
    connecting: {
      title: 'Connecting to the reader',
      message: 'Keep it switched on and near the phone.',
    },
    insert_card: {
      title: 'Insert or swipe the card',
      message: 'Leave a chip card in the reader until the result shows.',
    },
    use_chip: {
      title: 'Use the chip',
      message: 'This card has a chip. Insert it instead of swiping.',
    },
    enter_pin: {
      title: 'Customer enters the PIN',
      message:
        'Hand over the reader with the card still in it. Never ask for the PIN.',
    },
  },
  problems: {
    cancelled: 'It was cancelled on the reader.',
    no_input: 'The card or PIN was not entered in time. Try again.',
    card_unreadable:
      'The reader could not read the card. Wipe the chip and try again.',
    card_removed:
      'The card was taken out too early. Leave it in until the result shows.',
    low_battery: "The reader's battery is too low. Charge it and try again.",
  },
  invalid: {
    matm_amount_range: 'Enter ₹100 to ₹10,000.',
    matm_amount_whole: 'Enter whole rupees, without paise.',
  },
};
