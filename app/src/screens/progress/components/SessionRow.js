import VideoOff from 'lucide-react-native/icons/video-off';
import { useSelector } from 'react-redux';

import { Card } from '../../../components/Card';
import { ClassRow } from '../../../components/ClassRow';
import { formatClockTime } from '../../../components/dateFormatting';
import { getRatingOption } from '../../../components/ratingScales';
import { useOpenClass } from '../../../navigation/useOpenClass';
import { getMediaUrl } from '../../../services/mediaUrls';
import { useServices } from '../../../services/ServicesContext';
import { selectClassById, selectCoachById } from '../../../store/catalog/selectors';
import { selectTimezone } from '../../../store/device/selectors';
import { DetailRow } from './DetailRow';

const getMoodLabel = (mood) => getRatingOption('mood', mood).label;

function describeOutcome({ completed, moodBefore, moodAfter }) {
  if (!completed) {
    return 'Not finished';
  }
  if (moodAfter === null) {
    return 'Completed';
  }
  return moodBefore === null
    ? `Mood after: ${getMoodLabel(moodAfter)}`
    : `Mood: ${getMoodLabel(moodBefore)} to ${getMoodLabel(moodAfter)}`;
}

export function SessionRow({ session }) {
  const { apiUrl } = useServices();
  const openClass = useOpenClass();
  const timezone = useSelector(selectTimezone);
  const videoClass = useSelector((state) => selectClassById(state, session.classId));
  const coach = useSelector((state) => selectCoachById(state, videoClass?.coachId));
  const summary = `${formatClockTime(session.startedAt, timezone)} · ${describeOutcome(session)}`;

  // A Session from another phone can arrive before the catalog entry of its class.
  if (!videoClass || videoClass.isWithdrawn) {
    return (
      <Card>
        <DetailRow
          icon={VideoOff}
          title={videoClass?.title ?? 'Class'}
          detail={`${summary} · Not available to play`}
        />
      </Card>
    );
  }
  return (
    <ClassRow
      videoClass={videoClass}
      thumbnailUrl={getMediaUrl(apiUrl, videoClass.thumbPath)}
      coachName={coach?.name}
      reason={summary}
      onPress={openClass}
    />
  );
}
