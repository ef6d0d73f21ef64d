// A content module is one long string, which Babel would take seconds over.
exports.process = (source) => ({
  code: source.replace(/^export default /, 'exports.__esModule = true; exports.default = '),
});
