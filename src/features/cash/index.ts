import type {ScreenMap} from '@shared/routes';

import {UnfinishedScreen} from './presentation/screens/UnfinishedScreen';

export const cashScreens: ScreenMap = {Unfinished: UnfinishedScreen};
