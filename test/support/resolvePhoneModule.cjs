const resolveWorklets = require('react-native-worklets/jest/resolver.js');

// Worklets compile correctly only from a library's source, which Metro loads
// through the `react-native` field and Jest does not.
const WORKLET_LIBRARY_PATH = /react-native-(gesture-handler|reorderable-list)/;

const preferSource = (manifest, directory) =>
  WORKLET_LIBRARY_PATH.test(directory)
    ? {...manifest, main: manifest['react-native']}
    : manifest;

module.exports = (request, options) =>
  resolveWorklets(request, {...options, packageFilter: preferSource});
