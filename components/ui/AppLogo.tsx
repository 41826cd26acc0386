import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

export function AppLogo() {
  return <Image source={require('@/assets/logo.png')} style={styles.logo} alt="" />;
}

const styles = StyleSheet.create({
  logo: { width: 32, height: 32 },
});
