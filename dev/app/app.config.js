module.exports = require('@egx/app/app.config.js');
