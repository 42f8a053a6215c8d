import { Notice } from '../../../components/Notice';
import { useAnnouncement } from '../../../components/useAnnouncement';

/** Shows a failure from useSignInRequest, unless it belongs beside the field. */
export function FailureNotice({ failure }) {
  const message = failure?.kind === 'input' ? null : failure?.message;
  useAnnouncement(message);

  return message ? <Notice tone="warning" message={message} /> : null;
}
