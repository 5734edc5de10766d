// The web has lighter twins of these two.
export { Text, View } from 'react-native';
