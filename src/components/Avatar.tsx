import { IconTile } from './IconTile';
import { getInitials } from './initials';
import { Tile } from './Tile';
import { Typography } from './Typography';

export function Avatar({ name }: { name: string }) {
  const initials = getInitials(name);
  if (!initials) return <IconTile icon="person-outline" />;
  return (
    <Tile>
      <Typography variant="callout" weight="semibold" tone="accent" allowFontScaling={false}>
        {initials}
      </Typography>
    </Tile>
  );
}
