import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { createStylesHook } from '../../../theme/createStylesHook';
import { useLargeText } from '../../../theme/useLargeText';
import { Paragraphs } from './Paragraphs';

export function DocumentSection({ icon, heading, paragraphs, children }) {
  const styles = useStyles();
  const isTextLarge = useLargeText();

  return (
    <Card>
      <View style={styles.headingRow}>
        {icon && !isTextLarge && <IconTile icon={icon} />}
        <AppText variant="title" accessibilityRole="header" style={styles.heading}>
          {heading}
        </AppText>
      </View>
      <Paragraphs paragraphs={paragraphs} />
      {children}
    </Card>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  headingRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  heading: { flex: 1 },
}));
