import {useNavigation} from '@react-navigation/native';
import {useForm} from 'react-hook-form';
import {View} from 'react-native';

import {getErrorBody} from '@/api/errors';
import {Button} from '@/components/Button';
import {IconText} from '@/components/IconText';
import {AccountStep} from '@/components/account/AccountStep';
import {SubmitError} from '@/components/form/SubmitError';
import {TextField} from '@/components/form/TextField';
import {useIsOnline} from '@/hooks/useIsOnline';

import {useRequestCode} from './useRequestCode';

const EMAIL_RULE = {
  validate: (email: string) =>
    /^\S+@\S+\.\S+$/.test(email.trim()) || 'Enter an e-mail address, like me@example.org.',
};

interface EmailStepProps {
  initialEmail: string;
  onSent: (email: string) => void;
}

export function EmailStep({initialEmail, onSent}: EmailStepProps) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const request = useRequestCode();
  const {control, handleSubmit, setError} = useForm({defaultValues: {email: initialEmail}});

  const sendCode = handleSubmit(({email}) =>
    request.mutate(email.trim(), {
      onSuccess: () => onSent(email.trim()),
      onError: error => {
        const message = getErrorBody(error)?.fields?.email;
        if (message) {
          setError('email', {message});
        }
      },
    }),
  );

  return (
    <AccountStep
      illustration="sunflower"
      title="Sign in or join"
      message="We will e-mail you a code. There is no password to remember."
      secondaryContent={
        <>
          <View className="gap-3 rounded-xl bg-muted p-4">
            <IconText icon="lock-outline">Set your needs once. Only you can see them.</IconText>
            <IconText icon="bookmark-outline">Keep places and events with you offline.</IconText>
            <IconText icon="star-outline">Help others with your reviews.</IconText>
          </View>
          <Button label="Not now" variant="text" onPress={() => navigation.goBack()} />
        </>
      }
      footer={
        <Button
          label="Send code"
          isDisabled={!isOnline}
          isLoading={request.isPending}
          onPress={sendCode}
        />
      }>
      <TextField
        control={control}
        name="email"
        rules={EMAIL_RULE}
        label="E-mail address"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={sendCode}
      />
      <SubmitError error={getErrorBody(request.error)?.fields?.email ? null : request.error} />
    </AccountStep>
  );
}
