const { View } = require('react-native');

module.exports = function Pdf(props) {
  return <View testID="pdf" {...props} />;
};
