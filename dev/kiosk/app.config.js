const applyEnvironment = require('../../app.config.cjs');
const { expo } = require('../../app.json');

// Paths in app.json are relative to the repository root.
const config = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../../'));

module.exports = applyEnvironment({ config });
