import {useMutation} from '@tanstack/react-query';
import {useRef} from 'react';
import {useForm} from 'react-hook-form';
import {View} from 'react-native';

import {useApiClient} from '@/api/apiClient';
import {getErrorBody} from '@/api/errors';
import {type Profile, verifyCode} from '@/api/generated';
import {Button} from '@/components/Button';
import {Text} from '@/components/Text';
import {AccountStep} from '@/components/account/AccountStep';
import {insertEmailBreaks} from '@/components/account/insertEmailBreaks';
import {SubmitError} from '@/components/form/SubmitError';
import {TextField} from '@/components/form/TextField';
import {useIsOnline} from '@/hooks/useIsOnline';
import {useToast} from '@/hooks/useToast';
import {useSessionActions} from '@/session/SessionProvider';

import {useRequestCode} from './useRequestCode';

/** Pasted text may hold spaces, or the words around the code. */
function extractCode(text: string): string {
  return text.replace(/\D/g, '');
}

const CODE_RULE = {
  validate: (text: string) =>
    extractCode(text).length === 6 || 'Enter the 6 digits from the e-mail.',
};

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
  onSignedIn: (profile: Profile) => void;
}

export function CodeStep({email, onChangeEmail, onSignedIn}: CodeStepProps) {
  const client = useApiClient();
  const session = useSessionActions();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const resend = useRequestCode();
  const {control, handleSubmit, reset, setError} = useForm({defaultValues: {code: ''}});
  // The code works once, so a retry after a failed profile download reuses its token.
  const token = useRef<string>(undefined);

  const verification = useMutation({
    mutationFn: async (code: string) => {
      token.current ??= (await verifyCode({client, body: {email, code}})).data.token;
      return session.start(token.current);
    },
    onMutate: resend.reset,
    onError: error => {
      const message = getErrorBody(error)?.fields?.code;
      if (message) {
        setError('code', {message});
      }
    },
  });
  const submitCode = handleSubmit(({code}) =>
    verification.mutate(extractCode(code), {onSuccess: onSignedIn}),
  );

  function resendCode() {
    verification.reset();
    resend.mutate(email, {
      onSuccess: () => {
        reset();
        showToast('We have sent a new code. Earlier ones no longer work.');
      },
    });
  }

  const error = resend.error ?? verification.error;
  return (
    <AccountStep
      illustration="envelope"
      title="Enter your code"
      message={
        <>
          We sent a 6-digit code to{'\n'}
          <Text variant="action">{insertEmailBreaks(email)}</Text>
        </>
      }
      secondaryContent={
        <View className="-ml-2 items-start">
          <Button
            label="Send a new code"
            variant="text"
            size="compact"
            icon="refresh"
            isDisabled={!isOnline}
            isLoading={resend.isPending}
            onPress={resendCode}
          />
          <Button
            label="Change address"
            variant="text"
            size="compact"
            icon="email-edit-outline"
            onPress={onChangeEmail}
          />
        </View>
      }
      footer={
        <Button
          label="Sign in"
          isDisabled={!isOnline}
          isLoading={verification.isPending}
          onPress={submitCode}
        />
      }>
      <TextField
        control={control}
        name="code"
        rules={CODE_RULE}
        label="Code"
        hint="It works for 10 minutes."
        inputMode="numeric"
        autoComplete="one-time-code"
        textContentType="oneTimeCode"
        onSubmitEditing={submitCode}
        style={{fontSize: 24, letterSpacing: 6}}
      />
      <SubmitError error={getErrorBody(error)?.fields?.code ? null : error} />
    </AccountStep>
  );
}
