import { useNavigation } from '@react-navigation/native';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Wind from 'lucide-react-native/icons/wind';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { formatDuration } from '../../../components/formatting';
import { useOpenClass } from '../../../navigation/useOpenClass';
import { selectNightSleepClass } from '../../../store/recommendations/selectors';
import { createStylesHook } from '../../../theme/createStylesHook';
import { QuickHelpButton } from './QuickHelpButton';

export function QuickHelp() {
  const navigation = useNavigation();
  const openClass = useOpenClass();
  const sleepClass = useSelector(selectNightSleepClass);
  const styles = useStyles();

  return (
    <View style={styles.buttons}>
      <QuickHelpButton
        title="Calm now"
        description={sleepClass ? 'Slow breathing' : 'One minute of slow breathing'}
        icon={Wind}
        gradient="primaryGradient"
        onPress={() => navigation.navigate('BreathingGuide')}
      />
      {sleepClass && (
        <QuickHelpButton
          title="Can’t sleep?"
          description={`${formatDuration(sleepClass.durationSec)} class`}
          icon={MoonStar}
          gradient="nightGradient"
          onPress={() => openClass(sleepClass)}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
}));
