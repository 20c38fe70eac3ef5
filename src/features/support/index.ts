import type {ScreenMap} from '@shared/routes';

import {AdminTicketsScreen} from './presentation/screens/AdminTicketsScreen';
import {MessagingScreen} from './presentation/screens/MessagingScreen';
import {NewTicketScreen} from './presentation/screens/NewTicketScreen';
import {SupportScreen} from './presentation/screens/SupportScreen';
import {TicketScreen} from './presentation/screens/TicketScreen';

declare module '@shared/routes' {
  interface RouteParams {
    Ticket: {ticketId: string};
    Messaging: {url: string};
  }
}

export const supportScreens: ScreenMap = {
  Support: SupportScreen,
  NewTicket: NewTicketScreen,
  Ticket: TicketScreen,
  Messaging: MessagingScreen,
};

export const supportAdminScreens: ScreenMap = {
  AdminTickets: AdminTicketsScreen,
  Ticket: TicketScreen,
};
