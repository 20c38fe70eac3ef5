import {randomUUID} from 'node:crypto';

import type {FeatureSeed} from './seed.types';

/** A valid `createTicket` input with a new `client_ref`. */
export function buildTicketInput() {
  return {
    client_ref: randomUUID(),
    subject: 'Sample: scanner not found',
    category: 'device',
    body: 'The app says that the scanner is not connected, but it is plugged in.',
  } as const;
}

export const supportSeed: FeatureSeed = {
  async seedAfterHistory({admin, retailer}) {
    const {id} = await retailer.call('createTicket', buildTicketInput());
    await admin.call('replyToTicket', {
      client_ref: randomUUID(),
      ticket_id: id,
      body: "Turn on OTG in the phone's settings, then plug the scanner in again.",
    });
    await retailer.call('createTicket', {
      client_ref: randomUUID(),
      subject: 'Sample: top-up on a bank holiday',
      category: 'wallet',
      body: 'Can I add money to my wallet when the bank is closed?',
    });
  },
};
