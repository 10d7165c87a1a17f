import type { Tone } from '@/theme/colors';

import { Icon, type IconName } from './Icon';
import { Tile } from './Tile';

export function IconTile({ icon, tone = 'accent' }: { icon: IconName; tone?: Tone }) {
  return (
    <Tile>
      <Icon name={icon} size={19} tone={tone} />
    </Tile>
  );
}
