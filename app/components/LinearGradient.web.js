import { View } from 'react-native';

// expo-linear-gradient would measure each view and render it a second time.
export default function LinearGradient({ colors, diagonal, style, ...props }) {
  const backgroundImage = `linear-gradient(to bottom${diagonal ? ' right' : ''}, ${colors.join(', ')})`;
  return <View style={[style, { backgroundImage }]} {...props} />;
}
