import type {ScreenMap} from '@shared/routes';

import {AepsScreen} from './presentation/screens/AepsScreen';

export const aepsScreens: ScreenMap = {Aeps: AepsScreen};
