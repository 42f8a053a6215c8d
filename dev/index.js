import { createTokenStore } from '@leeway/app/src/adapters/createTokenStore';
import { deleteSharedFiles, shareFile } from '@leeway/app/src/adapters/shareFile';
import { TimePicker } from '@leeway/app/src/adapters/TimePicker';
import { App } from '@leeway/app/src/App';
import { registerRootComponent } from 'expo';
import { Fragment } from 'react';
import { Platform } from 'react-native';

import { createFakeBilling } from './fakeBilling';
import { createFakeHealth } from './fakeHealth';
import { createFakePush } from './fakePush';
import { getApiUrl } from './getApiUrl';
import { PhoneFrame } from './preview/PhoneFrame';
import { previewServices } from './preview/previewServices';

const isPreview = Platform.OS === 'web';
const Frame = isPreview ? PhoneFrame : Fragment;
const phoneServices = { tokenStore: createTokenStore(), shareFile, deleteSharedFiles, TimePicker };

const services = {
  apiUrl: getApiUrl(),
  operator: { name: 'Leeway', email: 'support@example.com' },
  billing: createFakeBilling(),
  push: createFakePush(),
  healthSource: createFakeHealth(),
  ...(isPreview ? previewServices : phoneServices),
};

function DevApp() {
  return (
    <Frame>
      <App services={services} />
    </Frame>
  );
}

registerRootComponent(DevApp);
