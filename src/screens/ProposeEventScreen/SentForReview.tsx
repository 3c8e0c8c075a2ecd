import {StackActions, useNavigation} from '@react-navigation/native';

import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {Screen} from '@/components/Screen';
import {ScrollContent} from '@/components/ScrollContent';
import {useAnnouncement} from '@/hooks/useAnnouncement';

const TITLE = 'Sent for review';

export function SentForReview() {
  const navigation = useNavigation();
  useAnnouncement(TITLE);
  return (
    <Screen>
      <ScrollContent className="justify-center pb-14">
        <EmptyState
          illustration="partyPopper"
          title={TITLE}
          message="Thank you. We will email you when a moderator has decided. Until then, you can still edit your event."
          action={{
            label: 'My proposed events',
            onPress: () => navigation.dispatch(StackActions.popTo('MyEvents')),
          }}>
          <Button label="Done" variant="secondary" onPress={() => navigation.goBack()} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
