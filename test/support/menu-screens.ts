/**
 * `link`: the start of the name of the button that opens the screen.
 * `text`: shown once loaded.
 * `isPreloaded`: the screen needs no data beyond what the Dashboard has loaded.
 */
const SCREENS_BY_ROLE = {
  retailer: [
    // Bank balance opens this screen too, but a parallel test pauses its tile.
    {link: 'Aadhaar cash', text: 'Aadhaar number'},
    {link: 'Recharge', text: 'Circle'},
    {link: 'DTH', text: 'Operator'},
    {link: 'PAN card', text: 'No applications yet'},
    {link: 'Wallet', text: 'No entries yet'},
    {link: 'Move to bank', text: 'Add your bank account'},
    {link: 'History', text: 'the receipt is kept here'},
    {link: 'Reports', text: 'No transactions in this period'},
    {link: 'Rate card', text: 'Charge: 1% of the amount'},
    {link: 'Support', text: 'No tickets yet'},
    {link: 'Day close', text: 'Cash taken in'},
    {link: 'Certificate', text: 'Print the PDF'},
    {link: 'Money transfer', text: "Sender's mobile", isPreloaded: true},
    {link: 'Micro ATM', text: 'Pair card reader', isPreloaded: true},
    {link: 'Bills', text: 'Type of bill', isPreloaded: true},
    {link: 'Devices', text: 'Slip printer', isPreloaded: true},
    {link: 'Profile', text: 'PAN number', isPreloaded: true},
  ],
  distributor: [
    {link: 'Approvals', text: 'No top-ups waiting'},
    {link: 'Send money', text: 'No retailers yet'},
    {link: 'Dues', text: 'No dues'},
    {link: 'Earnings', text: 'No earnings in this period'},
    {link: 'Downline', text: 'No retailers yet'},
  ],
  admin: [
    {link: 'Open the books', text: 'Income and costs'},
    {link: 'Approvals', text: 'Top-ups', isPreloaded: true},
    {link: 'Review queue', text: 'Review queue'},
    {link: 'Payouts', text: 'To pay'},
    {link: 'Tickets', text: 'Answered'},
    {link: 'Risk alerts', text: 'Nothing to check'},
    {link: 'Users', text: /\d{10}/},
    {link: 'Coupons', text: 'Issue a coupon'},
    {link: 'Find by reference', text: 'Find a transaction', isPreloaded: true},
  ],
};

const CONSOLE_SCREENS = [
  {link: 'Commission slabs', text: '₹100 to ₹1,000'},
  {link: 'Books check', text: 'Check everything'},
  {link: 'TDS by PAN', text: 'No TDS in this quarter'},
  {link: 'Debts', text: 'Nobody owes'},
  {link: 'Shared PANs', text: 'No PAN is shared'},
  {link: 'Audit log', text: 'Audit log'},
  {link: 'Pause services', text: 'Money transfer', isPreloaded: true},
  {link: 'Notice to agents', text: 'Show it for', isPreloaded: true},
  {link: 'Company settings', text: 'Company name', isPreloaded: true},
];

/** The screens that each menu opens. */
export const MENUS = [
  ...Object.entries(SCREENS_BY_ROLE).map(([role, screens]) => ({
    name: `${role} Dashboard`,
    role,
    screens,
  })),
  {
    name: 'console',
    role: 'admin',
    link: 'Admin console',
    screens: CONSOLE_SCREENS,
  },
];
