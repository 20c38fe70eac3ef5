import type {ScreenMap} from '@shared/routes';

import {DevicesScreen} from './presentation/screens/DevicesScreen';

export const devicesScreens: ScreenMap = {Devices: DevicesScreen};
