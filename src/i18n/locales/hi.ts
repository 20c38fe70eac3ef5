import * as agentSections from '../hi';
import * as adminSections from '../hi/admin-index';
import type {en} from './en';

export const hi: typeof en = {...agentSections, ...adminSections};
