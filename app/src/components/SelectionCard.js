import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { SelectionFrame } from './SelectionFrame';

export function SelectionCard({ title, icon, tone, isSelected, ...frameProps }) {
  return (
    <SelectionFrame accessibilityLabel={title} isSelected={isSelected} {...frameProps}>
      <IconTile icon={icon} tone={tone} size={56} isOnTint={isSelected} />
      <AppText variant="button" numberOfLines={1} adjustsFontSizeToFit>
        {title}
      </AppText>
    </SelectionFrame>
  );
}
