import {walletPayout} from './wallet-payout';

export const wallet = {
  enlargePhoto: 'Enlarge: {{label}}',
  title: 'Wallet',
  balance: 'Wallet balance',
  history: 'Ledger and top-ups',
  status: 'Status',
  utr: 'UTR',
  utrUnderstood: 'The UTR in this is {{utr}}',
  utrChoices: 'References found',
  requestedOn: 'Requested on',
  decidedOn: 'Closed on',
  bank: 'Bank',
  holderName: 'Name at the bank',
  lostReply: {
    unknown:
      'The reply was lost. If the request reached us, it opens here when the signal returns, and is listed in your Wallet.',
    not_received:
      'Sending it again from this form is safe: it can never go through twice.',
  },
  debt: {
    title: 'You owe the company {{amount}}',
    message:
      'A result was corrected, and your wallet did not cover it. Money that comes in repays this first. Until then you cannot move money out.',
  },
  held: {
    title: '{{amount}} is on hold',
    message:
      'The bank changed its answer about a transaction, and the company is checking it. You cannot use this amount until then.',
  },
  tabs: {
    ledger: 'Ledger',
    topups: 'Top-ups',
    payouts: 'To bank',
    coupons: 'Coupons',
  },
  ledger: {
    emptyTitle: 'No entries yet',
    emptyMessage: 'Add money to start. Every rupee in or out appears here.',
    runningBalance: 'Bal. {{amount}}',
    adjustmentNote:
      'The company corrected your balance. Ask support if you want to know why.',
    askSupport: 'Ask support',
    reasons: {
      tax: 'TDS deducted',
      deferral: 'TDS on reversed commission',
      repayment: 'Dues repaid',
      txn: 'Transaction',
      commission: 'Commission',
      topup: 'Top-up',
      reversal: 'Reversal',
      earnings: 'Earnings from retailers',
      coupon: 'Coupon',
      payout: 'Moved to bank',
      downline: 'Given to retailer',
      debt: 'Added to what you owe',
      recovery: 'Repaid what you owe',
      adjustment: 'Adjustment',
    },
  },
  topup: {
    title: 'Add money',
    detailsTitle: 'Top-up request',
    mode: 'Paid by',
    modes: {
      cash: 'For cash',
      credit: 'On credit',
      online: 'UPI QR',
      manual: 'Bank deposit',
    },
    payee: 'Payee',
    payees: {
      distributor: 'My distributor',
      company: 'The company',
    },
    payTo: 'Pay to',
    reference: 'Reference',
    qrHint:
      'You pay {{company}} from any UPI app. The money is added once the payment is confirmed.',
    distributorHint: 'Pay your distributor first, then enter the UTR.',
    companyHint: 'Deposit in this account first, then enter the UTR.',
    noCompanyAccount:
      'Ask support for the account number. If you have already paid, enter the UTR.',
    utrHint: 'The reference number in your bank app or on the slip',
    slip: 'Slip photo',
    slipHint: 'Optional. The UTR alone is enough.',
    showQr: 'Show QR',
    send: 'Send request',
    qrLabel: 'UPI QR code for {{amount}}',
    validUntil: 'Pay once, before {{time}}',
    openUpiApp: 'Open in a UPI app',
    noUpiApp: 'No UPI app opened. Scan the QR from another phone, or share it.',
    check: 'Check payment',
    notReceived: 'No payment has arrived for this QR yet.',
    decider: 'Who decides',
    approverUnavailable:
      'Your distributor cannot approve this now. Call them, or ask support.',
    movedToRetailer: 'The amount moved from your wallet to your retailer’s.',
    deciderBank: 'The bank, automatically',
    cancel: 'Take back this request',
    cancelTitle: 'Take back this request?',
    cancelMessage:
      'This returns no money. If you have paid, send a new request with the UTR.',
    cancelConfirm: 'Yes, take it back',
    emptyTitle: 'No top-ups yet',
    emptyMessage: 'Add money by UPI or a bank deposit.',
    states: {
      unpaid: 'Waiting',
      pending: 'Pending',
      approved: 'Approved',
      sent: 'Money sent',
      rejected: 'Rejected',
      cancelled: 'Taken back',
      expired: 'Expired',
      duplicate: 'Duplicate',
    },
    explanations: {
      unpaid:
        'The money is added once your payment is confirmed. You can leave this screen.',
      pending: 'Request sent. The money is added once it is approved.',
      approved: 'The money was added to the wallet.',
      sent: 'Your distributor added this to your wallet.',
      rejected:
        'Nothing was added. Correct the details and send a new request.',
      cancelled: 'You took this request back. Nothing was added.',
      expired:
        'No payment was confirmed in time. If you paid, send its UTR to the company as a bank deposit.',
      duplicate:
        'This payment was already added through another request. Ask support if it was not yours.',
    },
  },
  payout: walletPayout,
  coupons: {
    redeem: 'Redeem',
    redeemed: '{{amount}} was added to your wallet.',
    emptyTitle: 'No coupons',
    emptyMessage: 'Coupons that the company gives you appear here.',
    states: {
      active: 'Active',
      redeemed: 'Redeemed',
      expired: 'Expired',
    },
    dates: {
      active: 'Use by {{date}}',
      redeemed: 'Used on {{date}}',
      expired: 'Ended on {{date}}',
    },
  },
  refusals: {
    payout_account_required: 'Add your bank account first.',
    payout_account_not_own:
      'The bank has this account in another name. Check the number, and use your own or your shop’s account.',
    payout_account_rejected:
      'The company decided that this account is not yours. Add an account in your own name, or ask support.',
    payout_below_minimum: 'Move at least ₹100, or your whole balance.',
    payout_being_paid: 'This request is already being paid.',
    payout_account_unverifiable:
      'This bank did not confirm the name. Try later, or use an account at another bank.',
    photo_quota:
      'You can send {{limit}} photos a day. Remove the photo, or try tomorrow.',
    photo_missing: 'The photo did not reach us. Add it again.',
    utr_used: 'This UTR is already used in another request. Check the number.',
    upi_not_configured: 'UPI top-up is not set up yet. Use a bank deposit.',
    distributor_unavailable:
      'Your distributor cannot take requests now. Pay the company instead.',
    coupon_redeemed: 'This coupon is already redeemed.',
    coupon_expired: 'This coupon has expired.',
  },
  invalid: {
    payout_below_minimum: 'Move at least ₹100, or your whole balance.',
    payout_over_balance: 'Your wallet has only {{balance}} to move.',
    utr_ambiguous:
      'This has more than one reference. Choose the UTR of this payment.',
    utr_format: 'A UTR has 6 to 22 letters and digits.',
    upi_amount_range:
      'UPI allows ₹1 to ₹1,00,000. For more, use a bank deposit.',
  },
};
