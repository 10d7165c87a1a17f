import { useServices } from '@/stores/hooks';

import { IconTile } from '../IconTile';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { SectionHeading } from '../SectionHeading';

export function AboutSection() {
  const { appVersion } = useServices().device;
  return (
    <>
      <SectionHeading title="About" />
      <ListCard>
        <ListRow
          accessible
          title="Tillsight is read-only"
          subtitle="It shows what your desktop POS sends, and never changes your sales, stock or accounts."
          leading={<IconTile icon="eye-outline" />}
        />
        <ListRow
          accessible
          title="Version"
          trailing={appVersion}
          leading={<IconTile icon="information-circle-outline" />}
        />
      </ListCard>
    </>
  );
}
