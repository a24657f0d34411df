// Metro compiles the stylesheet; Jest does not resolve class names.
module.exports = {};
