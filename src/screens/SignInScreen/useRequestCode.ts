import {useMutation} from '@tanstack/react-query';

import {useApiClient} from '@/api/apiClient';
import {requestCode} from '@/api/generated';

export function useRequestCode() {
  const client = useApiClient();
  return useMutation({mutationFn: (email: string) => requestCode({client, body: {email}})});
}
