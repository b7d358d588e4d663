import { router } from 'expo-router';

import { Tile } from '../../../components';
import { useTranslation } from '../../../i18n';
import { SHORTCUTS, type ShortcutName } from '../services/shortcuts';

export function ShortcutTile({ name }: { name: ShortcutName }) {
  const { t } = useTranslation();
  const { icon, tone, href } = SHORTCUTS[name];
  return (
    <Tile
      label={t(`dashboard.shortcuts.${name}`)}
      icon={icon}
      tone={tone}
      onPress={() => router.navigate(href)}
    />
  );
}
