import { View } from 'react-native';
import { RADIUS, SPACE } from '../constants/look';
import { themed } from '../hooks/useLook';

export default function Card({ style, ...props }) {
  return <View style={[useThemed().card, style]} {...props} />;
}

const useThemed = themed(({ card }) => ({ card: { ...card, padding: SPACE.lg, borderRadius: RADIUS.lg } }));
