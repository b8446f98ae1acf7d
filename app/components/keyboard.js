// React Native's own KeyboardAvoidingView leaves inputs covered on edge-to-edge Android.
export { KeyboardAvoidingView, KeyboardAwareScrollView, KeyboardProvider } from 'react-native-keyboard-controller';
