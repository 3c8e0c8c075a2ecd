import type {MapPin, PinCategory} from './mapTypes';

/** A cluster is labelled with the largest of these that its size reaches. */
export const CLUSTER_SIZES = [2, 3, 4, 5, 6, 7, 8, 9, 10, 20, 50] as const;

type PlaceImageName = PinCategory | 'certified';

export type PinImageName =
  PlaceImageName | `${PlaceImageName}_selected` | `cluster_${(typeof CLUSTER_SIZES)[number]}`;

/** Pins are prerendered images, because Android clips markers that have child views. */
export function getPinImageName(pin: MapPin): PinImageName {
  if (pin.kind === 'cluster') {
    const reachedSizes = CLUSTER_SIZES.filter(size => size <= pin.placeCount);
    return `cluster_${reachedSizes.at(-1) ?? CLUSTER_SIZES[0]}`;
  }
  const name = pin.isCertified ? 'certified' : pin.category;
  return pin.isSelected ? `${name}_selected` : name;
}
