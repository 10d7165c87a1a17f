import './nativeModuleMocks';

export const FIREBASE_VARIABLES = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'test-api-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-smoke-test',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'test-app-id',
};

export function loadProductionEntry(variableOverrides = {}) {
  Object.assign(process.env, FIREBASE_VARIABLES, variableOverrides);
  jest.requireActual('../../index');
}
