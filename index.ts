import { registerApp } from '@/registerApp';
import { createFirebaseBackend } from '@/services/firebase/backend';
import { readFirebaseOptions } from '@/services/firebase/options';
import { createNativeServices } from '@/services/native';

registerApp({
  ...createNativeServices(),
  backend: createFirebaseBackend({ options: readFirebaseOptions() }),
});
