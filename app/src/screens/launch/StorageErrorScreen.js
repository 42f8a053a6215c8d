import HardDrive from 'lucide-react-native/icons/hard-drive';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';

export function StorageErrorScreen({ onRetry }) {
  return (
    <Screen hasLogo>
      <EmptyState
        icon={HardDrive}
        tone="warning"
        title="Leeway couldn’t open your data"
        hint="Nothing has been changed. If trying again doesn’t help, restart your phone. As a last resort, reinstall Leeway and sign in to get back what’s saved in your account."
        actionLabel="Try again"
        onAction={onRetry}
      />
    </Screen>
  );
}
