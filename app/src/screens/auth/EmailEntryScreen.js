import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { ScreenIntro } from '../../components/ScreenIntro';
import { TextField } from '../../components/TextField';
import { selectEmail } from '../../store/account/selectors';
import { requestSignInCode } from '../../store/account/thunks';
import { FailureNotice } from './components/FailureNotice';
import { useSignInRequest } from './useSignInRequest';

export function EmailEntryScreen({ navigation }) {
  const previousEmail = useSelector(selectEmail);
  const [emailText, setEmailText] = useState(previousEmail ?? '');
  const { sendRequest, isPending, failure, setFailure } = useSignInRequest();
  const email = emailText.trim();

  function openCodeEntry() {
    navigation.navigate('CodeEntry', { email });
  }

  function changeEmail(text) {
    setEmailText(text);
    setFailure(null);
  }

  async function submitEmail() {
    if (!email) {
      setFailure({ kind: 'input', message: 'Enter your email address.' });
      return;
    }
    const outcome = await sendRequest(requestSignInCode(email));
    if (outcome === 'success' && navigation.isFocused()) {
      openCodeEntry();
    }
  }

  return (
    <Screen title="Sign in" onBack={navigation.goBack}>
      <ScreenIntro title="What’s your email?">
        We’ll send you a sign-in code. If you’re new, this creates your free account.
      </ScreenIntro>
      <Card>
        <TextField
          label="Email address"
          icon={Mail}
          placeholder="name@example.com"
          value={emailText}
          error={failure?.kind === 'input' ? failure.message : null}
          onChangeText={changeEmail}
          onSubmitEditing={submitEmail}
          autoFocus
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          inputMode="email"
          enterKeyHint="send"
        />
        <FailureNotice failure={failure} />
        <Button
          label={failure?.kind === 'transient' ? 'Try again' : 'Send code'}
          isLoading={isPending}
          onPress={submitEmail}
        />
        {failure?.kind === 'rateLimit' && (
          <Button label="I already have a code" variant="text" onPress={openCodeEntry} />
        )}
      </Card>
    </Screen>
  );
}
