import { Grid } from '../../../components';
import { useMember } from '../../session';
import { ShortcutTile } from './ShortcutTile';

const SHORTCUTS_BY_ROLE = {
  owner: ['purchase', 'moneyIn', 'estimates', 'vouchers'],
  staff: ['moneyIn', 'estimates', 'vouchers', 'reports'],
  accountant: ['reports', 'accounts', 'estimates', 'vouchers'],
} as const;

export function Shortcuts() {
  return (
    <Grid columnCount={4}>
      {SHORTCUTS_BY_ROLE[useMember().role].map((name) => (
        <ShortcutTile key={name} name={name} />
      ))}
    </Grid>
  );
}
