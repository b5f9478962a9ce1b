import { useNavigation } from '@react-navigation/native';

/** Returns the action of every "Turn on" link for a consent category. */
export function useOpenConsentSettings(): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate('Consent');
}
