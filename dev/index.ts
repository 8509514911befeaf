import { createElement } from 'react';

import { registerApp } from '@/src/register-app';
import { createDeviceServices } from '@/src/services/device-services';

import { createDevBackupService } from './test-login/backup-service';
import { TestAccountChooser } from './test-login/TestAccountChooser';

registerApp(
  { ...createDeviceServices(), backup: createDevBackupService() },
  createElement(TestAccountChooser),
);
