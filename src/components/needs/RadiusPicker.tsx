import {RADII_KM, type RadiusKm} from '@/atoms/filtersAtom';

import {ChipGroup} from '../ChipGroup';

export const RADIUS_OPTIONS = RADII_KM.map(radiusKm => ({
  value: radiusKm,
  label: `${radiusKm} km`,
}));

interface RadiusPickerProps {
  value: RadiusKm;
  onChange: (radiusKm: RadiusKm) => void;
}

export function RadiusPicker(props: RadiusPickerProps) {
  return <ChipGroup label="Distance" options={RADIUS_OPTIONS} isStretched {...props} />;
}
