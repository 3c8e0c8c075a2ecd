import type {Category} from '@/api/generated';
import type {IllustrationName} from '@/components/Illustration';

interface CategoryAppearance {
  label: string;
  illustration: IllustrationName;
  tileClassName: string;
}

export const CATEGORIES: Record<Category, CategoryAppearance> = {
  lodging: {label: 'Stay', illustration: 'hotel', tileClassName: 'bg-tile-blue'},
  food_drink: {label: 'Eat and drink', illustration: 'hotDrink', tileClassName: 'bg-tile-orange'},
  outing: {label: 'Go out', illustration: 'masks', tileClassName: 'bg-tile-purple'},
  transport: {label: 'Get around', illustration: 'tram', tileClassName: 'bg-tile-green'},
  shop: {label: 'Shops', illustration: 'shoppingBags', tileClassName: 'bg-tile-pink'},
  service: {label: 'Services', illustration: 'postOffice', tileClassName: 'bg-tile-teal'},
};

/** In display order, and in the shape that `ChipGroup` takes. */
export const CATEGORY_OPTIONS = Object.entries(CATEGORIES).map(([value, {label}]) => ({
  value: value as Category,
  label,
}));

const SUBCATEGORY_ILLUSTRATIONS: [RegExp, IllustrationName][] = [
  [/restaurant|fast food|food court/i, 'plate'],
  [/bakery|pastry/i, 'croissant'],
  [/^(bar|pub|beer garden)$/i, 'beer'],
  [/museum|gallery|town hall|place of worship|community centre/i, 'museum'],
  [/cinema/i, 'clapperBoard'],
  [/library|book ?shop/i, 'books'],
  [/^(park|garden|playground)$/i, 'tree'],
  [/^(bus|coach) /i, 'bus'],
  [/car park|taxi|car hire|petrol/i, 'car'],
  [/ferry/i, 'ferry'],
  [/ice cream/i, 'iceCream'],
  [/supermarket|convenience|grocer/i, 'trolley'],
  [/pharmacy|chemist/i, 'pill'],
  [/hospital|clinic|doctor|dentist/i, 'hospital'],
  [/^(bank|cash machine)$/i, 'bank'],
  [/toilet/i, 'restroom'],
  [/hairdresser|barber/i, 'scissors'],
];

export function getPlaceIllustration(
  category: Category,
  subcategory: string | null,
): IllustrationName {
  const match = SUBCATEGORY_ILLUSTRATIONS.find(([pattern]) => pattern.test(subcategory ?? ''));
  return match?.[1] ?? CATEGORIES[category].illustration;
}
