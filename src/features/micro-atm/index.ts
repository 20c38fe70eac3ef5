import type {ScreenMap} from '@shared/routes';

import {MicroAtmScreen} from './presentation/screens/MicroAtmScreen';

export const microAtmScreens: ScreenMap = {MicroAtm: MicroAtmScreen};
