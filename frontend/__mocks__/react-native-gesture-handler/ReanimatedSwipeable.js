// Loads the package's `react-native` entry, as Metro does. Jest would load its precompiled `main`
// entry, whose gesture callbacks the Babel plugin cannot convert to worklets.
module.exports = require('react-native-gesture-handler/src/components/ReanimatedSwipeable');
