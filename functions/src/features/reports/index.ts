import type {reportsCalls} from '@contract';
import type {Handlers} from '@server/access/handlers';

import {getDayClose} from './day-close';
import {getStatementCsvChunk, getStatementPdf} from './statements';

export const reportsHandlers: Handlers<typeof reportsCalls> = {
  getDayClose,
  getStatementCsvChunk,
  getStatementPdf,
};
