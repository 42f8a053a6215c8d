import { useSelector } from 'react-redux';

import { Notice } from '../../../components/Notice';
import { selectIsSyncPending } from '../../../store/sync/selectors';

/** Keeps a member on a new phone from taking an empty history for lost data. */
export function HistoryDownloadNotice() {
  const isSyncPending = useSelector(selectIsSyncPending);
  const message = isSyncPending
    ? 'Loading your earlier classes and check-ins…'
    : 'Your earlier classes and check-ins will appear as soon as Leeway can connect.';
  return <Notice message={message} />;
}
