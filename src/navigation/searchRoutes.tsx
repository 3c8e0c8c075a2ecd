export type SearchRouteParams = {
  Onboarding: undefined;
  Results: undefined;
};

export const searchScreens = null;
