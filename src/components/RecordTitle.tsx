import { Typography } from './Typography';

/** A longer name at title size would push the record's figures off the screen. */
const MAX_TITLE_LENGTH = 40;

export function RecordTitle({ name }: { name: string }) {
  return (
    <Typography variant={name.length > MAX_TITLE_LENGTH ? 'heading' : 'title'} isHeader>
      {name}
    </Typography>
  );
}
