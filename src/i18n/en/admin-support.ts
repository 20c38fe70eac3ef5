export const adminSupport = {
  title: 'Tickets',
  emptyTitle: 'No tickets here',
  emptyMessage: 'A new ticket or reply from an agent appears under Open.',
};
