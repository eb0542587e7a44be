const { useImperativeHandle } = require('react');
const { View } = require('react-native');

const animateToRegion = jest.fn();

function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ animateToRegion }));
  return <View testID="map" {...props} />;
}

module.exports = {
  __esModule: true,
  default: MapView,
  Circle: (props) => <View testID="map-circle" {...props} />,
  Marker: View,
  PROVIDER_GOOGLE: 'google',
  animateToRegion,
};
