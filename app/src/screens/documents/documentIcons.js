import FileText from 'lucide-react-native/icons/file-text';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

export const DOCUMENT_ICONS = { help: LifeBuoy, privacy: ShieldCheck, terms: FileText };
