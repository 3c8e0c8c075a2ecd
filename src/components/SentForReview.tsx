import {useNavigation} from '@react-navigation/native';

import {Button} from './Button';
import {EmptyState} from './EmptyState';
import {Screen} from './Screen';
import {ScrollContent} from './ScrollContent';

interface SentForReviewProps {
  message: string;
  action: {label: string; onPress: () => void};
}

/** The screen that replaces a form once its content awaits a moderator. */
export function SentForReview(props: SentForReviewProps) {
  const navigation = useNavigation();
  return (
    <Screen>
      <ScrollContent className="justify-center pb-14">
        <EmptyState illustration="partyPopper" title="Sent for review" isScreenTitle {...props}>
          <Button label="Done" variant="secondary" onPress={() => navigation.goBack()} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
