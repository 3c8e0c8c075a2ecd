export type EventRouteParams = {
  EventDetail: {eventId: string};
  ProposeEvent: {editEventId?: string; repeatEventId?: string} | undefined;
  MyEvents: undefined;
  Article: {articleId: string};
  Moderation: undefined;
};

export const eventTabs = null;

export const eventScreens = null;
