import {useQueryClient} from '@tanstack/react-query';

import {reviewKeys} from '@/api/reviewQueries';
import {DisplayNameStep} from '@/components/account/DisplayNameStep';
import {useToast} from '@/hooks/useToast';
import type {RootScreenProps} from '@/navigation/routes';

export function EditNameScreen({navigation}: RootScreenProps<'EditName'>) {
  const queryClient = useQueryClient();
  const showToast = useToast();

  function finishEditing() {
    void queryClient.invalidateQueries({queryKey: reviewKeys.all});
    showToast('Name saved');
    navigation.goBack();
  }

  return <DisplayNameStep submitLabel="Save name" onSaved={finishEditing} />;
}
