import { DOCUMENT_IDS, DOCUMENT_TITLES } from '@leeway/domain';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { createStylesHook } from '../theme/createStylesHook';
import { TextLink } from './TextLink';

export function DocumentLinks() {
  const navigation = useNavigation();
  const styles = useStyles();

  return (
    <View style={styles.links}>
      {DOCUMENT_IDS.map((documentId) => (
        <TextLink
          key={documentId}
          label={DOCUMENT_TITLES[documentId]}
          onPress={() => navigation.navigate('Document', { documentId })}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xl,
  },
}));
