export const adminReview = {
  title: 'Review queue',
  transaction: 'Transaction',
  details: 'Details',
  failureCode: "Partner's error code",
  emptyTitle: 'Nothing is stuck',
  emptyMessage:
    'A transaction comes here after 30 minutes without an answer, or when the partner changes its answer.',
  requery: 'Ask the partner again',
  stillOpen: 'The partner still has no final answer.',
  refundHeld:
    "The partner says that it failed, and holds the refund for the sender's OTP.",
  asked: 'The partner agrees with this status.',
  debtNote:
    'Whatever the wallet lacks becomes a debt, which later credits repay.',
  resolve: 'Decide it yourself',
  walletChange: "Agent's wallet: {{change}}",
  closed: 'The review is closed.',
  reasons: {
    no_answer: {
      title: 'No answer',
      message:
        'The partner gave no final answer in 30 minutes. The money may or may not have moved. Khidki asks again every 4 hours.',
    },
    refund_unclaimed: {
      title: 'Refund not claimed',
      message:
        "This transfer failed, and after 30 days the partner still holds its refund for the sender's OTP. Ask the partner to release it. Marking it as failed refunds the agent from the company's money.",
    },
    partner_missing: {
      title: 'Partner not connected',
      message:
        'The partner that took this is no longer connected, so Khidki cannot ask. Get the outcome from its statement or support.',
    },
    unknown_reference: {
      title: 'Partner has no record',
      message:
        'The partner now says that it does not know this transaction. The money may still have moved.',
    },
    reversed_after_success: {
      title: 'Failed after success',
      message:
        'Khidki recorded a success and settled the wallet. The partner now says that it failed or never arrived.',
    },
    success_after_failure: {
      title: 'Succeeded after failure',
      message:
        'Khidki closed this as failed, so the wallet does not include it. The partner now says that it went through.',
    },
  },
  resolutions: {
    mark_success: 'Mark as successful',
    mark_failed: 'Mark as failed',
    // Migrated audit records name these two.
    correct_wallet: 'Correct the wallet and close',
    keep_wallet: 'Close without a change',
  },
  warnings: {
    mark_success:
      "Do this only if the partner's statement or support confirms that the money moved.",
    mark_failed:
      "Do this only if the partner's statement or support confirms that no money moved.",
  },
};
