import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { DocumentLinks } from '../../../components/DocumentLinks';
import { createStylesHook } from '../../../theme/createStylesHook';

export function RenewalTerms() {
  const styles = useStyles();

  return (
    <View style={styles.terms}>
      <AppText variant="caption" color="textSecondary" align="center">
        Charged to your store account today. To stop a renewal, cancel in the store at least 24
        hours before it. The free classes need no subscription.
      </AppText>
      <DocumentLinks />
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  terms: { marginBottom: -spacing.xl },
}));
