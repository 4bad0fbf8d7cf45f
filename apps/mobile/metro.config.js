const { cpSync } = require('node:fs');

const { getDefaultConfig } = require('expo/metro-config');

const WORKER = 'maplibre-gl-worker.mjs';

// Metro cannot bundle a module worker, so the browser map's is served as a public file.
cpSync(require.resolve(`maplibre-gl/dist/${WORKER}`), `${module.path}/public/${WORKER}`);

module.exports = getDefaultConfig(module.path);
