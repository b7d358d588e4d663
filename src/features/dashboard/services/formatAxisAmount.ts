const AXIS_UNITS = [
  { rupees: 10_000_000, suffix: 'Cr' },
  { rupees: 100_000, suffix: 'L' },
  { rupees: 1000, suffix: 'K' },
];

/** Shortens an amount for a chart's axis: "2.5L" for ₹2,50,000. */
export function formatAxisAmount(paise: number): string {
  const rupees = paise / 100;
  const unit = AXIS_UNITS.find((candidate) => Math.abs(rupees) >= candidate.rupees) ?? {
    rupees: 1,
    suffix: '',
  };
  return `${Number((rupees / unit.rupees).toFixed(1))}${unit.suffix}`;
}
