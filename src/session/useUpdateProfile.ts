import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useStore} from 'jotai';

import {useApiClient} from '@/api/apiClient';
import {type ProfileUpdate, updateProfile} from '@/api/generated';
import {PROFILE_KEY} from '@/api/memberQueries';

import {profileAtom} from './sessionAtoms';

export function useUpdateProfile() {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const store = useStore();
  return useMutation({
    mutationFn: async (body: ProfileUpdate) => (await updateProfile({client, body})).data,
    onSuccess: async profile => {
      // A download that started before the update would restore the old values.
      await queryClient.cancelQueries({queryKey: PROFILE_KEY});
      if (store.get(profileAtom)?.userId === profile.userId) {
        store.set(profileAtom, profile);
      }
    },
  });
}
