import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { showSuccessToast } from '../../../adapters/toast';
import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/FieldError';
import { TextField } from '../../../components/TextField';
import { deleteAccount } from '../../../store/account/thunks';
import { selectIsOnline } from '../../../store/device/selectors';
import { selectAccessStatus } from '../../../store/entitlement/selectors';
import { createStylesHook } from '../../../theme/createStylesHook';

const CONFIRMATION_WORD = 'DELETE';
const OFFLINE_MESSAGE = 'You’re offline. Connect to delete your account.';
// A lost response looks like a failure, so this cannot claim that the account still exists.
const FAILURE_MESSAGE = 'Leeway couldn’t confirm the deletion. Try again.';
const BILLING_MESSAGE = 'Leeway Plus continues until you cancel it in the store.';

export function DeletionForm() {
  const styles = useStyles();
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const hasSubscription = useSelector(selectAccessStatus) !== 'none';
  const [confirmationText, setConfirmationText] = useState('');
  const [status, setStatus] = useState('idle');
  const isConfirmed = confirmationText.trim().toUpperCase() === CONFIRMATION_WORD;
  const isDeleting = status === 'deleting';

  async function handleDelete() {
    setStatus('deleting');
    try {
      await dispatch(deleteAccount());
    } catch {
      setStatus('failed');
      return;
    }
    showSuccessToast(
      'Your account has been deleted',
      hasSubscription ? BILLING_MESSAGE : undefined,
    );
  }

  return (
    <View style={styles.form}>
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        value={confirmationText}
        onChangeText={setConfirmationText}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        readOnly={isDeleting}
      />
      {!isOnline && <FieldError message={OFFLINE_MESSAGE} />}
      {isOnline && status === 'failed' && <FieldError message={FAILURE_MESSAGE} />}
      <Button
        label="Delete my account"
        icon={Trash}
        variant="destructive"
        disabled={!isConfirmed || !isOnline}
        isLoading={isDeleting}
        onPress={handleDelete}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  form: { gap: spacing.md },
}));
