import { useSelector } from 'react-redux';

import { Thumbnail } from '../../../components/Thumbnail';
import { getMediaUrl } from '../../../services/mediaUrls';
import { useServices } from '../../../services/ServicesContext';
import { selectClassById } from '../../../store/catalog/selectors';
import { createStylesHook } from '../../../theme/createStylesHook';

/** The first day's artwork, as a banner across the top of an unpadded Card. */
export function SeriesArtwork({ series, height, children }) {
  const styles = useStyles();
  const { apiUrl } = useServices();
  const { thumbPath } = useSelector((state) => selectClassById(state, series.classIds[0]));

  return (
    <Thumbnail url={getMediaUrl(apiUrl, thumbPath)} style={[styles.banner, { height }]}>
      {children}
    </Thumbnail>
  );
}

const useStyles = createStylesHook(({ radius }) => ({
  banner: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
}));
