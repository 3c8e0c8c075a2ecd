import {queryOptions, useQuery, useQueryClient} from '@tanstack/react-query';
import {useAtomValue, useSetAtom} from 'jotai';
import {useMemo} from 'react';

import type {CitySummary} from '@/api/generated';
import {chosenCityAtom, prefersCityAtom} from '@/atoms/locationAtoms';
import {
  type Coordinates,
  type LocationFailure,
  type LocationResult,
  type LocationService,
  useDevice,
} from '@/device';

const POSITION_STALE_TIME_MS = 2 * 60 * 1000;
/** About 11 m: finer digits are GPS noise, and each change would repeat the search. */
const COORDINATE_DECIMALS = 4;

export interface SearchOrigin extends Coordinates {
  /** Null when the origin is the device's position. */
  city: CitySummary | null;
}

function getCoordinates(result: LocationResult): Coordinates | null {
  if (result.status !== 'granted') {
    return null;
  }
  const {lat, lon} = result.coordinates;
  return {
    lat: Number(lat.toFixed(COORDINATE_DECIMALS)),
    lon: Number(lon.toFixed(COORDINATE_DECIMALS)),
  };
}

/** Never prompts for permission, so it is safe to run at launch and on each return to the app. */
function createPositionQuery(location: LocationService) {
  return queryOptions({
    queryKey: ['devicePosition'],
    queryFn: async () => {
      if (!(await location.hasPermission())) {
        return null;
      }
      const result = await location.requestPosition();
      // A failed query keeps its data, so a lost GPS signal does not discard the last position.
      if (result.status === 'unavailable') {
        throw new Error('requestPosition timed out.');
      }
      return getCoordinates(result);
    },
    staleTime: query => (query.state.data ? POSITION_STALE_TIME_MS : 0),
  });
}

/** Where searches are centred: the device's position, or else the chosen city. */
export function useSearchOrigin(): {origin: SearchOrigin | null; isLocating: boolean} {
  const city = useAtomValue(chosenCityAtom);
  const prefersCity = useAtomValue(prefersCityAtom) && city !== null;
  const {data: position, isLoading: isLocating} = useQuery({
    ...createPositionQuery(useDevice().location),
    enabled: !prefersCity,
  });

  const origin = useMemo(() => {
    if (isLocating) {
      return null;
    }
    if (position && !prefersCity) {
      return {...position, city: null};
    }
    return city && {lat: city.lat, lon: city.lon, city};
  }, [city, isLocating, position, prefersCity]);

  return {origin, isLocating};
}

interface OriginActions {
  chooseCity: (city: CitySummary) => void;
  /** Prompts for permission if necessary. Resolves to the reason for a failure, or null. */
  chooseDevicePosition: () => Promise<LocationFailure | null>;
}

export function useOriginActions(): OriginActions {
  const {location} = useDevice();
  const queryClient = useQueryClient();
  const setCity = useSetAtom(chosenCityAtom);
  const setPrefersCity = useSetAtom(prefersCityAtom);

  return {
    chooseCity: city => {
      setCity(city);
      setPrefersCity(true);
    },
    chooseDevicePosition: async () => {
      const result = await location.requestPosition();
      const {queryKey} = createPositionQuery(location);
      await queryClient.cancelQueries({queryKey});
      queryClient.setQueryData(queryKey, getCoordinates(result));
      if (result.status !== 'granted') {
        return result.status;
      }
      setPrefersCity(false);
      return null;
    },
  };
}
