import { StyleSheet } from 'react-native';

import { AmountText, Card, Icon, Notice, Row, Text, Touchable } from '../../../components';
import { formatRupees, type DateRange } from '../../../domain';
import { spacing, TONES } from '../../../theme';
import type { ReportFigure, ReportNotice } from '../model';
import { openTarget } from '../navigation';

const FIGURE_CHARACTER_WIDTH = 10.5;

/** The cards wrap when their amounts do not fit side by side. Of an odd number, the first has its own row. */
export function ReportFigures({ figures }: { figures: ReportFigure[] }) {
  if (figures.length === 0) return null;
  const characterCount = Math.max(...figures.map(({ paise }) => formatRupees(paise).length));
  const flexBasis = Math.max(characterCount * FIGURE_CHARACTER_WIDTH + 2 * spacing.md, 120);
  return (
    <Row wraps align="stretch">
      {figures.map(({ label, paise, tone }, index) => (
        <Card
          key={label}
          style={[styles.figure, { flexBasis: index === 0 && figures.length % 2 === 1 ? '100%' : flexBasis }]}
        >
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          <AmountText
            variant="heading"
            paise={paise}
            color={tone && paise !== 0 ? TONES[tone].foreground : 'text'}
          />
        </Card>
      ))}
    </Row>
  );
}

interface ReportNoticesProps {
  notices: ReportNotice[] | undefined;
  range: DateRange;
  /** Runs before a notice opens its target. */
  onOpen?: () => void;
}

export function ReportNotices({ notices = [], range, onOpen }: ReportNoticesProps) {
  return notices.map(({ message, tone, target }) => {
    if (!target) return <Notice key={message} message={message} tone={tone} />;
    const chevron = <Icon name="chevron-forward" size={18} color={TONES[tone].foreground} />;
    return (
      <Touchable
        key={message}
        onPress={() => {
          onOpen?.();
          openTarget(target, range);
        }}
      >
        <Notice message={message} tone={tone} trailing={chevron} />
      </Touchable>
    );
  });
}

const CONCLUSION_ICONS = {
  primary: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
} as const;

export function Conclusion({ message, tone }: ReportNotice) {
  const color = TONES[tone].foreground;
  return (
    <Row aria-live="polite">
      <Icon name={CONCLUSION_ICONS[tone]} size={16} color={color} />
      <Text variant="captionStrong" color={color} style={styles.conclusion}>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, gap: 0, justifyContent: 'space-between' },
  conclusion: { flex: 1 },
});
