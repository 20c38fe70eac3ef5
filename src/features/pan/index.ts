import type {PanApplication, PanKind} from '@contract';
import type {ScreenMap} from '@shared/routes';

import {PanApplicationScreen} from './presentation/screens/PanApplicationScreen';
import {PanFormScreen} from './presentation/screens/PanFormScreen';
import {PanScreen} from './presentation/screens/PanScreen';

declare module '@shared/routes' {
  interface RouteParams {
    /** A `draftId` that is not saved yet starts a new application. */
    PanForm: {kind: PanKind; draftId: string};
    /** `application` is shown until the live document arrives, and when offline. */
    PanApplication: {application: PanApplication};
  }
}

export const panScreens: ScreenMap = {
  Pan: PanScreen,
  PanForm: PanFormScreen,
  PanApplication: PanApplicationScreen,
};
