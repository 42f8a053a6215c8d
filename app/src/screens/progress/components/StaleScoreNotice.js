import { useDispatch, useSelector } from 'react-redux';

import { Notice } from '../../../components/Notice';
import { selectHealthReadStatus } from '../../../store/health/selectors';
import { refreshHealth } from '../../../store/health/thunks';

export function StaleScoreNotice() {
  const dispatch = useDispatch();
  const readStatus = useSelector(selectHealthReadStatus);

  if (readStatus !== 'failed') {
    return null;
  }
  return (
    <Notice
      tone="warning"
      message="Leeway couldn’t read your newest health data, so this score may be out of date."
      actionLabel="Try again"
      onAction={() => dispatch(refreshHealth())}
    />
  );
}
