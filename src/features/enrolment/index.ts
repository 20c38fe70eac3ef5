import type {ScreenMap} from '@shared/routes';

import {EnrolmentScreen} from './presentation/screens/EnrolmentScreen';

export const enrolmentScreens: ScreenMap = {Enrolment: EnrolmentScreen};
