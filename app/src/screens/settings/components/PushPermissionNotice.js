import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { Linking } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Notice } from '../../../components/Notice';
import { selectPushPermission } from '../../../store/reminders/selectors';
import { requestPushPermission } from '../../../store/reminders/thunks';

export function PushPermissionNotice() {
  const dispatch = useDispatch();
  const permission = useSelector(selectPushPermission);

  if (permission === 'denied') {
    return (
      <Notice
        tone="warning"
        icon={BellOff}
        title="Notifications are off"
        message="Allow notifications for Leeway in your phone’s settings to use reminders."
        actionLabel="Open phone settings"
        onAction={() => Linking.openSettings()}
      />
    );
  }
  if (permission === 'undetermined') {
    return (
      <Notice
        icon={Bell}
        message="These reminders start once you allow notifications on this phone."
        actionLabel="Allow notifications"
        onAction={() => dispatch(requestPushPermission())}
      />
    );
  }
  return null;
}
