import type {adminSupport as english} from '../en/admin-support';

export const adminSupport: typeof english = {
  title: 'टिकट',
  emptyTitle: 'यहाँ कोई टिकट नहीं',
  emptyMessage: 'एजेंट का नया टिकट या जवाब "खुला" में दिखेगा।',
};
