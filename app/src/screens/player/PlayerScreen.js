import { isClassPlayable } from '@leeway/domain';
import Lock from 'lucide-react-native/icons/lock';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useSelector } from 'react-redux';

import { CalmNowOffer } from '../../components/CalmNowOffer';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { selectClassById } from '../../store/catalog/selectors';
import { selectHasEntitlement } from '../../store/entitlement/selectors';
import { ClassPlayer } from './components/ClassPlayer';

/** A reminder can name a class that has since been withdrawn or locked, so both are checked here. */
export function PlayerScreen({ navigation, route }) {
  const { classId } = route.params;
  const videoClass = useSelector((state) => selectClassById(state, classId));
  const hasEntitlement = useSelector(selectHasEntitlement);
  const isPublished = videoClass !== undefined && !videoClass.isWithdrawn;

  if (isPublished && isClassPlayable(videoClass, hasEntitlement)) {
    return <ClassPlayer key={classId} videoClass={videoClass} />;
  }

  function openPaywall() {
    navigation.replace('Paywall', { destination: { name: 'Player', params: { classId } } });
  }

  return (
    <Screen title="Class" onBack={() => navigation.goBack()}>
      <Card>
        {isPublished ? (
          <EmptyState
            icon={Lock}
            title={videoClass.title}
            hint="This class is part of Leeway Plus."
            actionLabel="Unlock this class"
            onAction={openPaywall}
          />
        ) : (
          <EmptyState
            icon={VideoOff}
            title="This class is no longer available"
            hint="There are plenty of others to try."
            actionLabel="Explore classes"
            onAction={() => navigation.popTo('Tabs', { screen: 'Explore' })}
          />
        )}
        <CalmNowOffer />
      </Card>
    </Screen>
  );
}
