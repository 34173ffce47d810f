module.exports = require('@ohtli/passenger/babel.config');
