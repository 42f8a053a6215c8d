import { CONCERN_LABELS } from '@leeway/domain';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText } from '../../../components/AppText';
import { selectCoachById } from '../../../store/catalog/selectors';
import { createStylesHook } from '../../../theme/createStylesHook';
import { useLargeText } from '../../../theme/useLargeText';
import { selectMainConcern } from '../selectors';

/** The series' title, main concern and coach, in a row between artwork and children. */
export function SeriesHeading({ series, artwork, children }) {
  const styles = useStyles();
  const isTextLarge = useLargeText();
  const concern = useSelector((state) => selectMainConcern(state, series));
  const coach = useSelector((state) => selectCoachById(state, series.coachId));

  return (
    <View style={styles.row}>
      {!isTextLarge && artwork}
      <View style={styles.text}>
        <AppText variant="title">{series.title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {CONCERN_LABELS[concern]} · {coach.name}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
}));
