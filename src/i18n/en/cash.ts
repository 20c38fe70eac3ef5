export const cash = {
  undo: 'Undo',
  customerLeft: 'Customer has left',
  duplicateTitle: 'An earlier one went through',
  duplicateMessage:
    'An earlier {{amount}} transaction succeeded, and its cash is still in Unfinished. Make another one?',
  unfinished: {
    title: 'Unfinished',
    entry: 'Unfinished ({{total}})',
    emptyTitle: 'Nothing is unfinished',
    emptyMessage: 'Nothing is pending, and no cash is owed.',
  },
  instructions: {
    give_cash: {
      title: 'Give {{amount}}',
      message: 'The bank approved it. Hand the cash to the customer.',
    },
    withhold_cash: {
      title: 'Do not give cash',
      message: 'The withdrawal failed.',
    },
    wait_to_give: {
      title: 'Wait',
      message:
        'The bank has not answered. Keep the cash for now; this screen updates by itself.',
    },
    collect_cash: {
      title: 'Collect {{amount}}',
      message: 'The payment went through. Take the cash if you have not yet.',
    },
    return_cash: {
      title: 'Return {{amount}}',
      message: 'It is back in your wallet. Return the cash if you took it.',
    },
    recover_cash: {
      title: 'Get {{amount}} back',
      message:
        'The result changed after you handed over the cash. The customer owes it to you.',
    },
    wait_for_result: {
      title: 'Wait',
      message:
        'There is no answer yet. Take {{amount}} and keep it. Do not repeat the payment; this screen updates by itself.',
    },
    keep_cash: {
      title: '{{amount}} went through',
      message: 'Keep the cash that you took.',
    },
    wait_for_review: {
      title: 'Wait',
      message:
        'The result is being checked. Do not give or take any cash for it until then.',
    },
    wait_for_refund_otp: {
      title: 'Refund needs an OTP',
      message:
        'The transfer failed. The bank holds {{amount}} until the sender gives an OTP. Take their cash if you have not yet, and keep it until then.',
    },
    ask_given: {
      title: 'Did you give {{amount}}?',
      message: 'We do not know whether the customer got this cash.',
    },
    ask_held: {
      title: 'Do you hold {{amount}}?',
      message: "We do not know whether you have the customer's cash.",
    },
  },
  headlines: {
    give_cash: 'You owe this customer {{amount}}',
    withhold_cash: '{{amount}} failed. Do not give cash',
    wait_to_give: '{{amount}} is still pending',
    collect_cash: 'Collect {{amount}} from the customer',
    return_cash: 'Return {{amount}} to the customer',
    recover_cash: 'Get {{amount}} back',
    wait_for_result: '{{amount}} is still pending',
    keep_cash: '{{amount}} went through',
    wait_for_review: '{{amount}} is being checked',
    wait_for_refund_otp: "{{amount}} failed. Its refund needs the sender's OTP",
    ask_given: 'Did you give {{amount}}?',
    ask_held: 'Do you hold {{amount}}?',
  },
  answers: {
    yes: 'Yes',
    no: 'No',
    gave: 'I gave {{amount}}',
    returned: 'I returned {{amount}}',
    collected: 'I got {{amount}}',
    recovered: 'I got {{amount}} back',
    seen: 'Got it',
  },
  recorded: {
    given: 'Given at {{time}}',
    returned: 'Returned at {{time}}',
    collected: 'Collected at {{time}}',
    recovered: 'Got back at {{time}}',
    none: 'No cash changed hands',
  },
  refusals: {
    cash_day_closed: 'An answer can be undone only on the same day.',
  },
};
