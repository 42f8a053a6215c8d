import { ONE_TIME_CODE_LENGTH, ONE_TIME_CODE_LIFETIME_MIN } from '@leeway/domain';
import { useState } from 'react';

import { showSuccessToast } from '../../adapters/toast';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { ScreenIntro } from '../../components/ScreenIntro';
import { requestSignInCode, signIn } from '../../store/account/thunks';
import { CodeField } from './components/CodeField';
import { FailureNotice } from './components/FailureNotice';
import { ResendButton } from './components/ResendButton';
import { useSignInRequest } from './useSignInRequest';

export function CodeEntryScreen({ navigation, route }) {
  const { email } = route.params;
  const [code, setCode] = useState('');
  const [resendCount, setResendCount] = useState(0);
  const verification = useSignInRequest();
  const resend = useSignInRequest();
  const { failure } = verification;

  async function submitCode(submittedCode) {
    if (submittedCode.length < ONE_TIME_CODE_LENGTH) {
      verification.setFailure({
        kind: 'input',
        message: `Enter all ${ONE_TIME_CODE_LENGTH} digits.`,
      });
      return;
    }
    const outcome = await verification.sendRequest(signIn({ email, code: submittedCode }));
    if (outcome === 'input') {
      setCode('');
    }
  }

  function changeCode(nextCode) {
    if (nextCode === code || verification.isPending) {
      return;
    }
    setCode(nextCode);
    verification.setFailure(null);
    if (nextCode.length === ONE_TIME_CODE_LENGTH) {
      submitCode(nextCode);
    }
  }

  async function resendCode() {
    const outcome = await resend.sendRequest(requestSignInCode(email));
    if (outcome === 'success') {
      setCode('');
      setResendCount(resendCount + 1);
      verification.setFailure(null);
      showSuccessToast('A new code is on its way');
    }
  }

  return (
    <Screen title="Sign in" onBack={navigation.goBack}>
      <ScreenIntro title="Check your email">
        We sent a code to <AppText variant="bodyStrong">{email}</AppText>. It works for{' '}
        {ONE_TIME_CODE_LIFETIME_MIN} minutes.
      </ScreenIntro>
      <Card>
        <CodeField
          value={code}
          error={failure?.kind === 'input' ? failure.message : null}
          onChange={changeCode}
        />
        <FailureNotice failure={failure} />
        <Button
          label={failure?.kind === 'transient' ? 'Try again' : 'Continue'}
          isLoading={verification.isPending}
          onPress={() => submitCode(code)}
        />
        <ResendButton key={resendCount} isLoading={resend.isPending} onPress={resendCode} />
        <FailureNotice failure={resend.failure} />
      </Card>
      <AppText variant="label" color="textSecondary" align="center">
        No email? Look in your spam folder.
      </AppText>
    </Screen>
  );
}
