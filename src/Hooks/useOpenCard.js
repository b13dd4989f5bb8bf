import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';

export function useOpenCard() {
  const navigation = useNavigation();
  return serviceId => {
    Keyboard.dismiss();
    navigation.navigate('CardDetail', { serviceId });
  };
}
