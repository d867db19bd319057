module.exports = require('@egx/app/babel.config.js');
