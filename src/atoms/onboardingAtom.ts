import {createPersistedAtom} from './createPersistedAtom';

export const isOnboardedAtom = createPersistedAtom({
  key: 'isOnboarded.v1',
  defaultValue: false,
  isValid: value => typeof value === 'boolean',
});
