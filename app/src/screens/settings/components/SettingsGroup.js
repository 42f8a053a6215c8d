import { Children } from 'react';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { SectionHeading } from '../../../components/SectionHeading';
import { createStylesHook } from '../../../theme/createStylesHook';

/** A titled card whose children are rows. notice and footer appear above and below the card. */
export function SettingsGroup({ title, notice, footer, children }) {
  const styles = useStyles();

  return (
    <View style={styles.group}>
      <SectionHeading title={title} hasMarker />
      {notice}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <View key={row.key} style={index > 0 && styles.dividedRow}>
            {row}
          </View>
        ))}
      </Card>
      {footer}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, spacing }) => ({
  group: { gap: spacing.md },
  card: { gap: 0, paddingVertical: 0, paddingHorizontal: spacing.lg },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.divider },
}));
