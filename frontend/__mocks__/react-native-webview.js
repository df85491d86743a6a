// The library requires its native module at import. A plain view keeps the props for tests to use.
const { View } = require('react-native');

module.exports = { WebView: View };
