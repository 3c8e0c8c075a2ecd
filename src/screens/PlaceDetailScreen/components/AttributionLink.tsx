import type {PlaceAttribution} from '@/api/generated';
import {Icon} from '@/components/Icon';
import {Pressable} from '@/components/Pressable';
import {Text} from '@/components/Text';
import {useLinks} from '@/hooks/useLinks';

export function AttributionLink({attribution: {text, url}}: {attribution: PlaceAttribution}) {
  const {openUrl} = useLinks();

  if (url === null) {
    return <Text variant="small">{text}</Text>;
  }
  return (
    <Pressable
      role="link"
      label={text}
      onPress={() => openUrl(url)}
      className="flex-row items-center gap-1.5">
      <Text variant="small" color="link" className="shrink">
        {text}
      </Text>
      <Icon name="open-in-new" size={16} color="link" />
    </Pressable>
  );
}
