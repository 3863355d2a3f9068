module.exports = require('@tandian/mobile/babel.config');
