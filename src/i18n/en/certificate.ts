export const certificate = {
  title: 'Certificate',
  printHint: 'Print the PDF on A4 paper and hang it at your counter.',
  lockedTitle: 'Available after KYC approval',
  pendingMessage:
    'Your KYC is being checked. Your certificate appears here once it is approved.',
  rejectedMessage:
    'Your KYC was not approved. Correct your details and send them again.',
  resubmit: 'Correct my details',
};
