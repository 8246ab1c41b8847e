import { useNavigation } from '@react-navigation/native';

export function useOpenMyDay(): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate('Tabs', { screen: 'MyDay' }, { pop: true });
}
