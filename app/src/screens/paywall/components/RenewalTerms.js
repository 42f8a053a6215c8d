import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { TextLink } from '../../../components/TextLink';
import { createStylesHook } from '../../../theme/createStylesHook';

export function RenewalTerms() {
  const styles = useStyles();
  const navigation = useNavigation();
  const openDocument = (documentId) => navigation.navigate('Document', { documentId });

  return (
    <View>
      <AppText variant="caption" color="textSecondary" align="center">
        Charged to your store account today. To stop a renewal, cancel in the store at least 24
        hours before it. The free classes need no subscription.
      </AppText>
      <View style={styles.links}>
        <TextLink label="Terms of use" onPress={() => openDocument('terms')} />
        <TextLink label="Privacy policy" onPress={() => openDocument('privacy')} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xxl,
    marginBottom: -spacing.xl,
  },
}));
