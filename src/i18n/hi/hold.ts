import type {hold as english} from '../en/hold';

export const hold: typeof english = {
  title: 'कंपनी ने आपके खाते पर रोक लगाई है',
  message:
    'सेवाएँ और बैंक में पैसे भेजना अभी बंद है। आपके पैसे वॉलेट में ही रहेंगे और लंबित लेन-देन पूरे होते रहेंगे।',
  refusals: {
    account_on_hold: 'कंपनी ने आपके खाते पर रोक लगाई है। सहायता से पूछें।',
  },
};
