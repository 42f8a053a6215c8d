import { memberDataCleared } from '../lifecycle';

export function startDataExportEffects({ services, startListening }) {
  startListening({ actionCreator: memberDataCleared, effect: () => services.deleteSharedFiles() });
}
