const createMetroConfig = require('@tandian/mobile/createMetroConfig');

module.exports = createMetroConfig(__dirname);
