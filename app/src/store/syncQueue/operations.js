import { deleteFavourite, putFavourite } from '../../services/favouritesApi';
import { postCheckIn, postSession } from '../../services/historyApi';
import { putProfile } from '../../services/profileApi';
import { putSeriesProgress } from '../../services/seriesProgressApi';

/** The keys are stored in queued items. Every request is idempotent. The member sees `label`. */
export const OPERATIONS = {
  putProfile: { sendRecord: putProfile, label: 'A change to your settings' },
  postCheckIn: { sendRecord: postCheckIn, label: 'A check-in' },
  postSession: { sendRecord: postSession, label: 'A class you played' },
  putFavourite: { sendRecord: putFavourite, label: 'A change to your favourites' },
  deleteFavourite: { sendRecord: deleteFavourite, label: 'A change to your favourites' },
  putSeriesProgress: { sendRecord: putSeriesProgress, label: 'Your series progress' },
};
