import {useShare} from '@/hooks/useShare';

import {IconButton} from './IconButton';

export function ShareButton({title, webUrl}: {title: string; webUrl: string}) {
  const sharePage = useShare();
  return (
    <IconButton
      icon="share-variant-outline"
      label="Share"
      onPress={() => sharePage({title, webUrl})}
    />
  );
}
