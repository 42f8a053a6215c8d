import { createTokenStore } from '@leeway/app/src/adapters/createTokenStore';
import { deleteSharedFiles, shareFile } from '@leeway/app/src/adapters/shareFile';
import { TimePicker } from '@leeway/app/src/adapters/TimePicker';
import { App } from '@leeway/app/src/App';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { useState } from 'react';
import { Platform } from 'react-native';

import { PhoneLayout } from './controlPanel/PhoneLayout';
import { PreviewLayout } from './controlPanel/PreviewLayout';
import { createFakeBilling } from './fakeBilling';
import { createFakeHealth } from './fakeHealth';
import { createFakePush } from './fakePush';
import { getApiUrl } from './getApiUrl';
import { previewServices } from './preview/previewServices';

const isPreview = Platform.OS === 'web';
const Layout = isPreview ? PreviewLayout : PhoneLayout;
const phoneServices = { tokenStore: createTokenStore(), shareFile, deleteSharedFiles, TimePicker };

const services = {
  apiUrl: getApiUrl(),
  operator: { name: 'Example Ltd', email: 'support@example.com' },
  billing: createFakeBilling(AsyncStorage),
  push: createFakePush(),
  healthSource: createFakeHealth(),
  ...(isPreview ? previewServices : phoneServices),
};

function DevApp() {
  const [launchCount, setLaunchCount] = useState(1);

  return (
    <Layout services={services} onRelaunch={() => setLaunchCount(launchCount + 1)}>
      <App key={launchCount} services={services} />
    </Layout>
  );
}

registerRootComponent(DevApp);
