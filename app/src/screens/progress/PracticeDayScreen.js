import { useSelector } from 'react-redux';

import { Card } from '../../components/Card';
import { formatLongDate } from '../../components/dateFormatting';
import { Screen } from '../../components/Screen';
import { CheckInRow } from './components/CheckInRow';
import { Section } from './components/Section';
import { SessionRow } from './components/SessionRow';
import { selectDayRecords } from './selectors';

/** The calendar opens only dates that have at least one record. */
export function PracticeDayScreen({ navigation, route }) {
  const { date } = route.params;
  const { sessions, checkIns } = useSelector((state) => selectDayRecords(state, date));

  return (
    <Screen title={formatLongDate(date)} onBack={navigation.goBack}>
      {sessions.length > 0 && (
        <Section title="Classes">
          {sessions.map((session) => (
            <SessionRow key={session.id} session={session} />
          ))}
        </Section>
      )}
      {checkIns.length > 0 && (
        <Section title="Check-ins">
          <Card>
            {checkIns.map((checkIn) => (
              <CheckInRow key={checkIn.id} checkIn={checkIn} />
            ))}
          </Card>
        </Section>
      )}
    </Screen>
  );
}
