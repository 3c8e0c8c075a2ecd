import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';

import {useApiClient} from '@/api/apiClient';
import {getErrorMessage} from '@/api/errors';
import {deleteAccount} from '@/api/generated';
import {MenuRow} from '@/components/MenuRow';
import {SectionBand} from '@/components/SectionBand';
import {useIsOnline} from '@/hooks/useIsOnline';
import {useToast} from '@/hooks/useToast';
import {ConfirmationSheet} from '@/modals/ConfirmationSheet';
import {useRequireOnline} from '@/offline/useRequireOnline';
import {useSessionActions} from '@/session/SessionProvider';

export function AccountRows() {
  const client = useApiClient();
  const session = useSessionActions();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const requireOnline = useRequireOnline();
  const [openSheet, setOpenSheet] = useState<'signOut' | 'deletion' | null>(null);

  const signOut = useMutation({
    mutationFn: session.signOut,
    onSuccess: () => showToast('You are signed out'),
  });
  const deletion = useMutation({
    mutationFn: async () => {
      await deleteAccount({client});
      await session.clearDevice();
    },
    onSuccess: () => showToast('Your account has been deleted'),
  });

  function closeSheet() {
    setOpenSheet(null);
    signOut.reset();
    deletion.reset();
  }

  return (
    <>
      <SectionBand />
      <MenuRow icon="logout" label="Sign out" onPress={() => setOpenSheet('signOut')} />
      <MenuRow
        icon="trash-can-outline"
        label="Delete account"
        isDestructive
        onPress={() => requireOnline(() => setOpenSheet('deletion'))}
      />
      <ConfirmationSheet
        isOpen={openSheet === 'signOut'}
        title="Sign out?"
        message={`This device will forget your needs, saved items and recent searches. ${isOnline ? 'Needs and saved items come back when you sign in.' : 'You are offline, so you can’t sign in again to get them back yet.'}`}
        confirmLabel="Sign out"
        isLoading={signOut.isPending}
        errorMessage={signOut.error && getErrorMessage(signOut.error)}
        onConfirm={() => signOut.mutate()}
        onCancel={closeSheet}
      />
      <ConfirmationSheet
        isOpen={openSheet === 'deletion'}
        title="Delete your account?"
        message="This cannot be undone. We will erase your e-mail address, name, needs and saved items. Your reviews, events and suggestions stay, without your name."
        confirmLabel="Delete account"
        requiresConnection
        isDestructive
        isLoading={deletion.isPending}
        errorMessage={deletion.error && getErrorMessage(deletion.error)}
        onConfirm={() => deletion.mutate()}
        onCancel={closeSheet}
      />
    </>
  );
}
