import { i18n } from '../../../i18n';

const AXIS_UNITS = [
  { rupees: 10_000_000, name: 'crore' },
  { rupees: 100_000, name: 'lakh' },
  { rupees: 1000, name: 'thousand' },
] as const;

/** Shortens an amount for a chart's axis: "2.5L" for ₹2,50,000. */
export function formatAxisAmount(paise: number): string {
  const rupees = paise / 100;
  const unit = AXIS_UNITS.find((candidate) => Math.abs(rupees) >= candidate.rupees);
  const amount = Number((rupees / (unit?.rupees ?? 1)).toFixed(1));
  return unit ? i18n.t(`formats.shortAmounts.${unit.name}`, { amount }) : String(amount);
}
