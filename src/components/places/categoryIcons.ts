import type {Category} from '@/api/generated';

/** Material Design Icons names, as on the pins of the map. */
export const CATEGORY_ICONS = {
  lodging: 'bed',
  food_drink: 'silverware-fork-knife',
  outing: 'drama-masks',
  transport: 'bus',
  shop: 'shopping',
  service: 'office-building',
} as const satisfies Record<Category, string>;
