import type {taxCalls} from '@contract';
import type {Handlers} from '@server/access/handlers';
import {renderTdsCsv} from '@server/documents/tds-csv';

import {setPriorTax} from './prior-tax';
import {fetchTdsReport} from './tds-report';

export const taxHandlers: Handlers<typeof taxCalls> = {
  setPriorTax,
  getTdsReport: ({db}, quarter) => fetchTdsReport(db, quarter),
  getTdsCsv: async ({db}, quarter) =>
    renderTdsCsv(quarter, await fetchTdsReport(db, quarter)),
};
