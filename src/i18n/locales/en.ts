import * as agentSections from '../en';
import * as adminSections from '../en/admin-index';

export const en = {...agentSections, ...adminSections};
