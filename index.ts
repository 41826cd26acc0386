import '@expo/metro-runtime';

import { registerApp } from './registerApp';
import { createNativeServices } from './services/native/createNativeServices';

registerApp(createNativeServices());
