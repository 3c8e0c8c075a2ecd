import {useQueryClient} from '@tanstack/react-query';

import {reviewKeys} from '@/api/reviewQueries';
import {DisplayNameStep} from '@/components/account/DisplayNameStep';
import {useToast} from '@/hooks/useToast';

export function EditNameScreen() {
  const queryClient = useQueryClient();
  const showToast = useToast();

  function finishEditing() {
    void queryClient.invalidateQueries({queryKey: reviewKeys.all});
    showToast('Name saved');
  }

  return <DisplayNameStep submitLabel="Save name" isStandalone onSaved={finishEditing} />;
}
