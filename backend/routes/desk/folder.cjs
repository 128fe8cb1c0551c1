// CommonJS, since Jest cannot load a module that uses import.meta.
module.exports = __dirname;
