import { useSelector } from 'react-redux';

import { Thumbnail } from '../../../components/Thumbnail';
import { getMediaUrl } from '../../../services/mediaUrls';
import { useServices } from '../../../services/ServicesContext';
import { selectThumbPathsBySeriesId } from '../selectors';

export function SeriesArtwork({ series, ...thumbnailProps }) {
  const { apiUrl } = useServices();
  const thumbPath = useSelector(selectThumbPathsBySeriesId).get(series.id);

  return <Thumbnail url={getMediaUrl(apiUrl, thumbPath)} {...thumbnailProps} />;
}
