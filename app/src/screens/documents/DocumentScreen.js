import { buildDocument } from '@leeway/domain';
import Mail from 'lucide-react-native/icons/mail';
import { Linking } from 'react-native';

import { showErrorToast } from '../../adapters/toast';
import { Button } from '../../components/Button';
import { CalmNowOffer } from '../../components/CalmNowOffer';
import { CrisisLine } from '../../components/CrisisLine';
import { Screen } from '../../components/Screen';
import { useServices } from '../../services/ServicesContext';
import { CollapsibleSection } from './components/CollapsibleSection';
import { DocumentSection } from './components/DocumentSection';
import { DOCUMENT_ICONS } from './documentIcons';

function composeEmail(address) {
  Linking.openURL(`mailto:${address}`).catch(() =>
    showErrorToast(`Your mail app didn’t open. Write to ${address}.`),
  );
}

export function DocumentScreen({ navigation, route }) {
  const { documentId } = route.params;
  const { operator } = useServices();
  const { title, sections } = buildDocument(documentId, operator);
  const [firstSection, ...otherSections] = sections;
  const isHelp = documentId === 'help';
  const Section = isHelp ? CollapsibleSection : DocumentSection;

  return (
    <Screen title={title} onBack={navigation.goBack}>
      <DocumentSection icon={DOCUMENT_ICONS[documentId]} {...firstSection}>
        {isHelp && <CalmNowOffer />}
        {isHelp && <CrisisLine />}
      </DocumentSection>
      {otherSections.map((section) => (
        <Section key={section.heading} {...section} />
      ))}
      {operator.email ? (
        <Button label="Email us" icon={Mail} onPress={() => composeEmail(operator.email)} />
      ) : null}
    </Screen>
  );
}
