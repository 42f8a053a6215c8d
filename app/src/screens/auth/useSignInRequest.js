import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { describeSignInError } from './signInErrors';

/**
 * Tracks one sign-in request at a time. sendRequest(thunk) resolves to 'success', to the kind of the
 * failure, or to 'skipped' while an earlier request is pending.
 */
export function useSignInRequest() {
  const dispatch = useDispatch();
  const [isPending, setIsPending] = useState(false);
  const [failure, setFailure] = useState(null);

  async function sendRequest(thunk) {
    if (isPending) {
      return 'skipped';
    }
    setIsPending(true);
    setFailure(null);
    try {
      await dispatch(thunk);
      return 'success';
    } catch (error) {
      const requestFailure = describeSignInError(error);
      setFailure(requestFailure);
      return requestFailure.kind;
    } finally {
      setIsPending(false);
    }
  }

  return { sendRequest, isPending, failure, setFailure };
}
