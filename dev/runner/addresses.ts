export const LOOPBACK_HOST = '127.0.0.1';
export const METRO_PORT = 8081;
export const SIMULATOR_PORT = 4600;

export const METRO_URL = `http://${LOOPBACK_HOST}:${METRO_PORT}`;
export const SIMULATOR_URL = `http://${LOOPBACK_HOST}:${SIMULATOR_PORT}`;
