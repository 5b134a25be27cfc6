import type { IconTileProps } from '../../components/IconTile';
import type { SettingName } from '../../domain/limits/limits';

export const SETTING_ICONS: Record<SettingName, IconTileProps> = {
  dailyLimitMinutes: { name: 'hourglass', color: 'amber' },
  pauseSeconds: { name: 'leaf', color: 'green' },
  waitHours: { name: 'shield-half', color: 'coral' },
};
