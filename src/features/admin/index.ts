import type {FullSlab, Service} from '@contract';
import type {ScreenMap} from '@shared/routes';

import {AdjustmentScreen} from './presentation/screens/AdjustmentScreen';
import {AuditLogScreen} from './presentation/screens/AuditLogScreen';
import {CompanySettingsScreen} from './presentation/screens/CompanySettingsScreen';
import {ConsoleScreen} from './presentation/screens/ConsoleScreen';
import {DebtsScreen} from './presentation/screens/DebtsScreen';
import {NoticeScreen} from './presentation/screens/NoticeScreen';
import {ReferenceSearchScreen} from './presentation/screens/ReferenceSearchScreen';
import {ReviewQueueScreen} from './presentation/screens/ReviewQueueScreen';
import {RiskAlertScreen} from './presentation/screens/RiskAlertScreen';
import {RiskAlertsScreen} from './presentation/screens/RiskAlertsScreen';
import {ServiceSwitchesScreen} from './presentation/screens/ServiceSwitchesScreen';
import {SharedPansScreen} from './presentation/screens/SharedPansScreen';
import {SlabFormScreen} from './presentation/screens/SlabFormScreen';
import {SlabsScreen} from './presentation/screens/SlabsScreen';
import {TransactionReviewScreen} from './presentation/screens/TransactionReviewScreen';
import {UserScreen} from './presentation/screens/UserScreen';
import {UserSearchScreen} from './presentation/screens/UserSearchScreen';

declare module '@shared/routes' {
  interface RouteParams {
    AdminSharedPans: undefined;
    AdminAdjustment: {userId: string};
    AdminRiskAlert: {alertId: string};
    AdminNotice: undefined;
    /** With `slab`, edits that slab; otherwise adds one. */
    AdminSlabForm: {service: Service; slab?: FullSlab};
  }
}

export const adminScreens: ScreenMap = {
  AdminConsole: ConsoleScreen,
  AdminUsers: UserSearchScreen,
  AdminUser: UserScreen,
  AdminAdjustment: AdjustmentScreen,
  AdminDebts: DebtsScreen,
  AdminRiskAlerts: RiskAlertsScreen,
  AdminRiskAlert: RiskAlertScreen,
  AdminReviews: ReviewQueueScreen,
  AdminReferenceSearch: ReferenceSearchScreen,
  AdminTransaction: TransactionReviewScreen,
  AdminSharedPans: SharedPansScreen,
  AdminSlabs: SlabsScreen,
  AdminSlabForm: SlabFormScreen,
  AdminServices: ServiceSwitchesScreen,
  AdminNotice: NoticeScreen,
  AdminSettings: CompanySettingsScreen,
  AdminAudit: AuditLogScreen,
};
