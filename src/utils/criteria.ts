import type {CriterionGroup} from '@/api/generated';
import type {IconName} from '@/components/Icon';

export interface GroupAppearance {
  id: CriterionGroup;
  label: string;
  icon: IconName;
  tileClassName: string;
}

/** In display order. */
export const CRITERION_GROUPS: GroupAppearance[] = [
  {id: 'mobility', label: 'Mobility', icon: 'human-cane', tileClassName: 'bg-tile-blue'},
  {id: 'hearing', label: 'Hearing', icon: 'ear-hearing', tileClassName: 'bg-tile-orange'},
  {id: 'sight', label: 'Sight', icon: 'eye-outline', tileClassName: 'bg-tile-purple'},
  {
    id: 'cognitive',
    label: 'Cognitive and mental',
    icon: 'head-heart-outline',
    tileClassName: 'bg-tile-pink',
  },
  {id: 'invisible', label: 'Invisible conditions', icon: 'flower', tileClassName: 'bg-tile-green'},
];

const CRITERION_ICONS: Record<string, IconName> = {
  wheelchair_access: 'wheelchair-accessibility',
  step_free_entrance: 'slope-uphill',
  wide_entrance: 'arrow-expand-horizontal',
  automatic_door: 'door-sliding',
  step_free_floors: 'elevator-passenger-outline',
  accessible_toilet: 'toilet',
  adult_changing_table: 'table-furniture',
  accessible_parking: 'parking',
  accessible_bedroom: 'bed-outline',
  roll_in_shower: 'shower',
  induction_loop: 'ear-hearing-loop',
  sign_language: 'sign-language-outline',
  captions: 'closed-caption-outline',
  visual_alarm: 'alarm-light-outline',
  visual_announcements: 'monitor',
  tactile_paving: 'dots-grid',
  braille_information: 'braille',
  large_print: 'format-size',
  audio_description: 'headphones',
  audio_beacon: 'access-point',
  assistance_dogs: 'dog-service',
  trained_staff: 'account-heart-outline',
  clear_signage: 'sign-direction',
  easy_read_information: 'book-open-outline',
  quiet_hours: 'volume-low',
  quiet_room: 'sofa-single-outline',
  visitor_toilet: 'human-male-female',
  rest_seating: 'seat-outline',
  priority_queue: 'human-queue',
  gluten_free_food: 'barley-off',
  air_conditioning: 'snowflake',
  no_flashing_lights: 'flash-off-outline',
};

/** A criterion that a later server release adds gets a generic icon. */
export function getCriterionIcon(criterionId: string): IconName {
  return CRITERION_ICONS[criterionId] ?? 'human';
}
