import {Notice} from '@/components/Notice';
import {ScrollContent} from '@/components/ScrollContent';
import {Text} from '@/components/Text';
import {useIsOnline} from '@/hooks/useIsOnline';

interface TextAlternativeProps {
  placeName: string;
  description: string;
  onRetry: () => void;
}

export function TextAlternative({placeName, description, onRetry}: TextAlternativeProps) {
  const isOnline = useIsOnline();
  return (
    <ScrollContent className="gap-3 px-5">
      <Notice
        tone="warning"
        icon={isOnline ? 'video-off-outline' : 'cloud-off-outline'}
        message={`${isOnline ? 'This tour can’t play right now' : 'You are offline'}. Here is what the tour shows.`}
        action={isOnline ? {label: 'Try again', onPress: onRetry} : undefined}
        isAnnounced
      />
      <Text variant="heading" className="mt-2">
        {placeName}
      </Text>
      <Text>{description}</Text>
    </ScrollContent>
  );
}
