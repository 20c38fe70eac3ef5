import type {adminHold as english} from '../en/admin-hold';

export const adminHold: typeof english = {
  states: {true: 'रोक लगी है', false: 'रोक नहीं'},
  set: {
    title: 'रोक लगाएँ',
    message:
      'इनकी सेवाएँ, बैंक भुगतान और दूसरे एजेंटों को भुगतान रुक जाएँगे। ये साइन इन करके सहायता ले सकेंगे और लंबित लेन-देन पूरे होंगे। कारण केवल एडमिन को दिखेगा।',
  },
  lift: {
    title: 'रोक हटाएँ',
    message: 'इनकी सेवाएँ और बैंक भुगतान तुरंत चालू हो जाएँगे।',
  },
};
