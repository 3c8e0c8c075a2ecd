import {useDevice} from '@/device';

import {useToast} from './useToast';

interface SharedPage {
  title: string;
  /** The public page's address as the API gives it, which holds nothing about the sender. */
  webUrl: string;
}

/** Returns `sharePage`, which opens the system share sheet for a place, event or article. */
export function useShare(): (page: SharedPage) => void {
  const {share} = useDevice();
  const showToast = useToast();
  return ({title, webUrl}) => {
    share.shareLink({title, url: webUrl}).catch(() => showToast('Sharing didn’t work. Try again.'));
  };
}
