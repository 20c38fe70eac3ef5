import type {adminPartners as english} from '../en/admin-partners';

export const adminPartners: typeof english = {
  lowBalanceTitle: '{{partner}} में बैलेंस कम है',
  lowBalanceMessage:
    'भुगतान असफल हो रहे हैं, आख़िरी बार {{time}} को। वहाँ कंपनी के खाते में पैसे डालें।',
  dismiss: 'मैंने पैसे डाल दिए हैं',
};
