import UserRound from 'lucide-react-native/icons/user-round';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { selectEmail } from '../../../store/account/selectors';
import { createStylesHook } from '../../../theme/createStylesHook';
import { useLargeText } from '../../../theme/useLargeText';

export function AccountCard() {
  const styles = useStyles();
  const isTextLarge = useLargeText();
  const email = useSelector(selectEmail);

  return (
    <Card accessible style={styles.card}>
      {!isTextLarge && <IconTile icon={UserRound} isRound />}
      <View style={styles.text}>
        <AppText variant="label" color="textSecondary">
          Signed in as
        </AppText>
        <AppText variant="bodyStrong">{email}</AppText>
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.lg },
  text: { flex: 1 },
}));
