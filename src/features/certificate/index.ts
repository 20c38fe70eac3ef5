import type {ScreenMap} from '@shared/routes';

import {CertificateScreen} from './presentation/screens/CertificateScreen';

export const certificateScreens: ScreenMap = {Certificate: CertificateScreen};
