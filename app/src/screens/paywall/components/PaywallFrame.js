import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';

import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';

export function PaywallFrame(screenProps) {
  const navigation = useNavigation();
  const closeButton = (
    <IconButton icon={X} label="Close" variant="onPrimary" onPress={() => navigation.goBack()} />
  );

  return <Screen title="Leeway Plus" leftAction={closeButton} {...screenProps} />;
}
