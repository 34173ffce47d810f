module.exports = require('@ohtli/passenger/metro.base.config')(__dirname);
