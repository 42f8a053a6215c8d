import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { Touchable } from '../../../components/Touchable';
import { createStylesHook } from '../../../theme/createStylesHook';
import { Paragraphs } from './Paragraphs';

export function CollapsibleSection({ heading, paragraphs }) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <Card style={styles.card}>
      <Touchable
        accessibilityLabel={heading}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <AppText
          variant="bodyStrong"
          color={isExpanded ? 'primary' : 'textPrimary'}
          style={styles.heading}
        >
          {heading}
        </AppText>
        <IconTile icon={isExpanded ? ChevronUp : ChevronDown} size={32} isRound />
      </Touchable>
      {isExpanded && (
        <View style={styles.body}>
          <Paragraphs paragraphs={paragraphs} />
        </View>
      )}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors, spacing }) => ({
  card: { gap: 0, paddingVertical: 0 },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  heading: { flex: 1 },
  body: {
    gap: spacing.md,
    paddingVertical: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
