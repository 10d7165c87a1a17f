/** In its own module because only Metro implements `require.context`. */
export const routes = require.context('./app');
