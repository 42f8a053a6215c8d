import { registerRootComponent } from 'expo';

import { createBilling } from './src/adapters/billing/createBilling';
import { createTokenStore } from './src/adapters/createTokenStore';
import { createHealthSource } from './src/adapters/health/createHealthSource';
import { createPush } from './src/adapters/push/createPush';
import { deleteSharedFiles, shareFile } from './src/adapters/shareFile';
import { TimePicker } from './src/adapters/TimePicker';
import { App } from './src/App';

const services = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL.replace(/\/$/, ''),
  operator: {
    name: process.env.EXPO_PUBLIC_OPERATOR_NAME,
    email: process.env.EXPO_PUBLIC_OPERATOR_EMAIL,
  },
  tokenStore: createTokenStore(),
  billing: createBilling(),
  push: createPush(),
  healthSource: createHealthSource(),
  shareFile,
  deleteSharedFiles,
  TimePicker,
};

function ProductionApp() {
  return <App services={services} />;
}

registerRootComponent(ProductionApp);
