import { useSelector } from 'react-redux';

import { Screen } from '../../components/Screen';
import { selectAccessStatus } from '../../store/entitlement/selectors';
import { HistoryDownloadNotice } from './components/HistoryDownloadNotice';
import { LockedProgress } from './components/LockedProgress';
import { MoodChanges } from './components/MoodChanges';
import { PracticeCalendar } from './components/PracticeCalendar';
import { RecentCheckIns } from './components/RecentCheckIns';
import { ScoreOverview } from './components/ScoreOverview';
import { StreakCard } from './components/StreakCard';
import { Trends } from './components/Trends';
import { selectHasDownloadedHistory } from './selectors';

export function ProgressScreen({ navigation }) {
  const accessStatus = useSelector(selectAccessStatus);
  const hasDownloadedHistory = useSelector(selectHasDownloadedHistory);

  if (accessStatus !== 'active') {
    return (
      <Screen title="Progress">
        <LockedProgress
          accessStatus={accessStatus}
          onUnlock={() => navigation.navigate('Paywall')}
        />
      </Screen>
    );
  }
  return (
    <Screen title="Progress">
      <ScoreOverview />
      {hasDownloadedHistory ? <StreakCard /> : <HistoryDownloadNotice />}
      <Trends />
      <MoodChanges />
      <PracticeCalendar onSelectDate={(date) => navigation.navigate('PracticeDay', { date })} />
      <RecentCheckIns />
    </Screen>
  );
}
