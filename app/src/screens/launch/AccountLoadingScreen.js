import CloudOff from 'lucide-react-native/icons/cloud-off';
import Wind from 'lucide-react-native/icons/wind';
import { useDispatch, useSelector } from 'react-redux';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { signOut } from '../../store/account/thunks';
import { selectIsSyncPending } from '../../store/sync/selectors';
import { syncWithServer } from '../../store/sync/thunks';

/** Shown after a sign-in until the Profile and the catalog have arrived. */
export function AccountLoadingScreen({ navigation }) {
  const dispatch = useDispatch();
  const isSyncPending = useSelector(selectIsSyncPending);

  const footer = (
    <>
      <Button
        label="Calm now"
        icon={Wind}
        variant="secondary"
        onPress={() => navigation.navigate('BreathingGuide')}
      />
      {!isSyncPending && (
        <Button label="Sign out" variant="text" onPress={() => dispatch(signOut())} />
      )}
    </>
  );

  return (
    <Screen hasLogo footer={footer}>
      {isSyncPending ? (
        <LoadingState label="Getting your classes ready" />
      ) : (
        <EmptyState
          icon={CloudOff}
          tone="warning"
          title="Your classes couldn’t load"
          hint="Check your connection, then try again."
          actionLabel="Try again"
          onAction={() => dispatch(syncWithServer())}
        />
      )}
    </Screen>
  );
}
