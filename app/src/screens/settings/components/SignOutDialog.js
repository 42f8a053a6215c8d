import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { Dialog } from '../../../components/Dialog';
import { formatCount } from '../../../components/formatting';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { signOut } from '../../../store/account/thunks';
import { selectQueuedWriteCount } from '../../../store/syncQueue/selectors';
import { flushSyncQueue } from '../../../store/syncQueue/thunks';

const CONFIRMATION_CONTENT = {
  icon: LogOut,
  title: 'Sign out of Leeway?',
  message:
    'Your history stays in your account. Reminders stop, and your scores are erased from this phone.',
};

function buildUnsentContent(unsentCount) {
  return {
    icon: CloudOff,
    tone: 'warning',
    title: `${formatCount(unsentCount, 'change is', 'changes are')} only on this phone`,
    message:
      'Leeway couldn’t save everything to your account. Stay signed in until you’re back online, and nothing will be lost.',
  };
}

/** Sends the queued writes before signing out, and asks again when some remain unsent. */
export function SignOutDialog({ onClose }) {
  const dispatch = useDispatch();
  const unsentCount = useSelector(selectQueuedWriteCount);
  const [isBusy, setIsBusy] = useState(false);
  const [hasFlushFailed, setHasFlushFailed] = useState(false);
  const wouldLoseWrites = hasFlushFailed && unsentCount > 0;
  const content = wouldLoseWrites ? buildUnsentContent(unsentCount) : CONFIRMATION_CONTENT;
  useAnnouncement(wouldLoseWrites ? content.title : null);

  async function handleSignOut() {
    setIsBusy(true);
    if (wouldLoseWrites || (await dispatch(flushSyncQueue())) === 0) {
      await dispatch(signOut());
      return;
    }
    setHasFlushFailed(true);
    setIsBusy(false);
  }

  function handleClose() {
    if (!isBusy) {
      onClose();
    }
  }

  const signOutAction = { isLoading: isBusy, onPress: handleSignOut };
  const stayAction = { label: 'Stay signed in', disabled: isBusy, onPress: onClose };
  // The safe action moves to the first position, so that a double tap discards nothing.
  const actions = wouldLoseWrites
    ? [stayAction, { ...signOutAction, label: 'Discard and sign out', variant: 'destructive' }]
    : [
        { ...signOutAction, label: 'Yes, sign out' },
        { ...stayAction, variant: 'secondary' },
      ];

  return <Dialog {...content} actions={actions} onClose={handleClose} />;
}
