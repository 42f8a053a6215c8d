import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';

import { SettingsRow } from './SettingsRow';
import { SignOutDialog } from './SignOutDialog';

export function SignOutRow() {
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <>
      <SettingsRow icon={LogOut} label="Sign out" onPress={() => setIsDialogOpen(true)} />
      {isDialogOpen && <SignOutDialog onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}
