import { isClassPlayable } from '@leeway/domain';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSelector } from 'react-redux';

import { selectHasEntitlement } from '../store/entitlement/selectors';

/** Returns openClass(videoClass), which opens the Player, through the Paywall for a locked class. */
export function useOpenClass() {
  const navigation = useNavigation();
  const hasEntitlement = useSelector(selectHasEntitlement);

  return useCallback(
    (videoClass) => {
      const params = { classId: videoClass.id };
      if (isClassPlayable(videoClass, hasEntitlement)) {
        navigation.navigate('Player', params);
      } else {
        navigation.navigate('Paywall', { destination: { name: 'Player', params } });
      }
    },
    [navigation, hasEntitlement],
  );
}
