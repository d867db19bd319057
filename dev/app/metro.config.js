module.exports = require('@egx/app/metro.config.js');
