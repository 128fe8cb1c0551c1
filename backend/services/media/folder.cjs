// CommonJS, because Jest cannot read import.meta.
module.exports = __dirname;
