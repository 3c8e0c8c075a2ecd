import {useFontScale} from '@/device';

/** Larger icons would leave too little room for the enlarged text beside them. */
const MAXIMUM_ICON_SCALE = 1.35;

export function useIconScale(): number {
  return Math.min(Math.max(useFontScale(), 1), MAXIMUM_ICON_SCALE);
}
