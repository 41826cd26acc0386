/* eslint-disable @typescript-eslint/no-require-imports -- Each platform's modules throw when the other evaluates them, and a phone must register synchronously. */
import '@expo/metro-runtime';

import { Platform } from 'react-native';

import { registerApp } from '@/registerApp';

if (Platform.OS === 'web') {
  require('./browser/preserveCoveredScreenLayout').preserveCoveredScreenLayout();
  require('./browser/createBrowserServices').createBrowserServices().then(registerApp);
} else {
  registerApp(require('./createPhoneServices').createPhoneServices());
}
