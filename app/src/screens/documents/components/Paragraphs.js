import { AppText } from '../../../components/AppText';

export function Paragraphs({ paragraphs }) {
  return paragraphs.map((paragraph) => (
    <AppText key={paragraph} selectable>
      {paragraph}
    </AppText>
  ));
}
