import type { ColorName, Tone } from '../theme';
import { RowGroup } from './Card';
import { IconTile, type IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface SheetAction {
  label: string;
  description?: string;
  icon: IconName;
  tone?: Tone;
  /** Overrides the label's colour, which is red for the danger tone. */
  labelColor?: ColorName;
  onPress: () => unknown;
}

/** A menu of actions. Choosing one closes the sheet. */
export function ActionSheet({
  title,
  actions,
  onClose,
}: {
  title: string;
  actions: SheetAction[];
  onClose: () => void;
}) {
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            titleColor={action.labelColor ?? (action.tone === 'danger' ? 'danger' : 'text')}
            subtitle={action.description}
            leading={<IconTile name={action.icon} tone={action.tone} />}
            trailing={null}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
