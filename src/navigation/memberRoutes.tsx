export type MemberRouteParams = {
  SignIn: undefined;
  EditNeeds: undefined;
  ReviewEditor: {targetType: 'place' | 'event'; targetId: string};
  MyReviews: undefined;
  DataCredits: undefined;
};

export const memberTabs = null;

export const memberScreens = null;
