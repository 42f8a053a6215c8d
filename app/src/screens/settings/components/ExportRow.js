import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { showErrorToast } from '../../../adapters/toast';
import { NetworkError } from '../../../services/errors';
import { exportMemberData } from '../../../store/dataExport/thunks';
import { SettingsRow } from './SettingsRow';

export function ExportRow() {
  const dispatch = useDispatch();
  const [isExporting, setIsExporting] = useState(false);

  async function handlePress() {
    setIsExporting(true);
    try {
      await dispatch(exportMemberData());
    } catch (error) {
      showErrorToast(
        error instanceof NetworkError
          ? 'Connect to the internet to export your data.'
          : 'Leeway couldn’t export your data. Try again.',
      );
    }
    setIsExporting(false);
  }

  return (
    <SettingsRow
      icon={Download}
      tone="teal"
      label="Export my data"
      detail={isExporting ? 'Preparing your file…' : 'Includes your health data'}
      isLoading={isExporting}
      onPress={handlePress}
    />
  );
}
