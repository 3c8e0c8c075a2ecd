import {DEFAULT_FILTERS} from '@/atoms/filtersAtom';
import {SwitchRow} from '@/components/SwitchRow';
import {type ProfileFilters, getProfileFilters, matchesProfile} from '@/session/profileFilters';
import {useProfile} from '@/session/useSession';

interface ProfileSwitchProps {
  filters: ProfileFilters;
  onChange: (filters: ProfileFilters) => void;
}

/** On exactly while `filters` equal the profile, so it never claims needs that are not applied. */
export function ProfileSwitch({filters, onChange}: ProfileSwitchProps) {
  const profile = useProfile();
  const isUsable = profile !== null && !matchesProfile(DEFAULT_FILTERS, profile);
  const unusableReason = profile
    ? 'Add your needs in Profile first.'
    : 'Sign in from Profile to keep your needs.';

  return (
    <SwitchRow
      label="Use my profile"
      description={isUsable ? undefined : unusableReason}
      isDisabled={!isUsable}
      isChecked={isUsable && matchesProfile(filters, profile)}
      onChange={isOn => onChange(isOn && profile ? getProfileFilters(profile) : DEFAULT_FILTERS)}
    />
  );
}
