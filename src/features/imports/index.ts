import type {ScreenMap} from '@shared/routes';

import {AgentImportScreen} from './presentation/screens/AgentImportScreen';
import {BankStatementScreen} from './presentation/screens/BankStatementScreen';
import {PartnerReportScreen} from './presentation/screens/PartnerReportScreen';

export const importsScreens: ScreenMap = {BankStatement: BankStatementScreen};

export const importsAdminScreens: ScreenMap = {
  ...importsScreens,
  AdminPartnerReport: PartnerReportScreen,
  AdminAgentImport: AgentImportScreen,
};
