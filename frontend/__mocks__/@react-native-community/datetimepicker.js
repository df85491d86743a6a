/** On Android the package requires its native modules at import. This host component keeps its props. */
module.exports = { __esModule: true, default: 'DateTimePicker' };
