import type {Category, CitySummary, PlacePosition, PlaceSuggestion} from '@/api/generated';

export interface PlaceFormValues {
  name: string;
  category: Category | null;
  /** The device's position. Without one, `address` and `city` are required. */
  position: PlacePosition | null;
  address: string;
  city: CitySummary | null;
  note: string;
}

export function convertToSuggestion({category, city, ...values}: PlaceFormValues): PlaceSuggestion {
  if (category === null) {
    throw new Error('category is a required field');
  }
  // The city field is hidden while the device's position is used, and may name another city.
  return {...values, category, cityId: values.position ? null : city?.id};
}
