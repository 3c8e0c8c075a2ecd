export type PlaceRouteParams = {
  PlaceDetail: {placeId: string; distanceMeters?: number};
  Tour: {placeId: string};
};

export const placeScreens = null;
