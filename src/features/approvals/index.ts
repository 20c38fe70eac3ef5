import type {ScreenMap} from '@shared/routes';

import {ApprovalsScreen} from './presentation/screens/ApprovalsScreen';
import {KycPhotosScreen} from './presentation/screens/KycPhotosScreen';
import {KycResubmitScreen} from './presentation/screens/KycResubmitScreen';
import {KycReviewScreen} from './presentation/screens/KycReviewScreen';
import {TopupReviewScreen} from './presentation/screens/TopupReviewScreen';

export const approvalsScreens: ScreenMap = {
  Approvals: ApprovalsScreen,
  KycReview: KycReviewScreen,
  TopupReview: TopupReviewScreen,
};

export const kycScreens: ScreenMap = {
  KycPhotos: KycPhotosScreen,
  KycResubmit: KycResubmitScreen,
};
