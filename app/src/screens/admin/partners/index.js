import AdminReviewsScreen from './AdminReviewsScreen';
import ApprovalsScreen from './ApprovalsScreen';
import PartnersScreen from './PartnersScreen';

export const partnerScreens = {
  AdminReviews: AdminReviewsScreen,
  Approvals: ApprovalsScreen,
  Partners: PartnersScreen,
};
