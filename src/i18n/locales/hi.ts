import {agentSections} from '../hi';
import {adminSections} from '../hi/admin-index';
import type {en} from './en';

export const hi: typeof en = {...agentSections, ...adminSections};
