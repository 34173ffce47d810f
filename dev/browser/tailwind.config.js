module.exports = require('@ohtli/passenger/tailwind.config');
