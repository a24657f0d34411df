module.exports = require("../metro.config.js");
