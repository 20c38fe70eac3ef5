import {agentSections} from '../en';
import {adminSections} from '../en/admin-index';

export const en = {...agentSections, ...adminSections};
