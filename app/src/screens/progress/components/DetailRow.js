import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { IconTile } from '../../../components/IconTile';
import { createStylesHook } from '../../../theme/createStylesHook';
import { useLargeText } from '../../../theme/useLargeText';

/** An icon, two lines of text and an optional trailing node, read as one element. */
export function DetailRow({ icon, tone, title, detail, trailing, accessibilityLabel }) {
  const styles = useStyles();
  const isTextLarge = useLargeText();

  return (
    <View
      accessible
      accessibilityLabel={accessibilityLabel ?? `${title}. ${detail}`}
      style={!isTextLarge && styles.row}
    >
      {!isTextLarge && <IconTile icon={icon} tone={tone} size={40} />}
      <View style={!isTextLarge && styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="label" color="textSecondary">
          {detail}
        </AppText>
      </View>
      {trailing}
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
}));
