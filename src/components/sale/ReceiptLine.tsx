import { splitWideRuns } from '@/domain/saleReceipt';
import { defineStyles } from '@/theme/defineStyles';
import { SPACING } from '@/theme/layout';

import { Typography } from '../Typography';
import { CardSegment, type SegmentPosition } from '../CardSegment';
import { COLUMN_WIDTH_EM, type ReceiptMetrics } from './receiptMetrics';

const TEXT_PROPS = { variant: 'mono', tone: 'onPaper', allowFontScaling: false } as const;

interface ReceiptLineProps extends SegmentPosition {
  text: string;
  metrics: ReceiptMetrics;
}

export function ReceiptLine({ text, metrics, isFirst, isLast }: ReceiptLineProps) {
  const styles = useStyles();
  const { fontSize, paddingLeft } = metrics;
  const font = { fontSize, lineHeight: Math.round(fontSize * 1.5) };
  // A wide glyph is 1 em wide, and the spacing extends it to two columns.
  const wideFont = { ...font, letterSpacing: fontSize * (2 * COLUMN_WIDTH_EM - 1) };
  return (
    <CardSegment
      isFirst={isFirst}
      isLast={isLast}
      hasDivider={false}
      style={[styles.paper, { paddingLeft }, isFirst && styles.first, isLast && styles.last]}
    >
      <Typography {...TEXT_PROPS} align="left" style={[font, { minHeight: font.lineHeight }]}>
        {splitWideRuns(text).map((run, index) =>
          index % 2 === 0 ? (
            run
          ) : (
            <Typography key={index} {...TEXT_PROPS} style={wideFont}>
              {run}
            </Typography>
          ),
        )}
      </Typography>
    </CardSegment>
  );
}

const useStyles = defineStyles((colors) => ({
  paper: { paddingRight: 0, backgroundColor: colors.paper },
  first: { paddingTop: SPACING.xl },
  last: { paddingBottom: SPACING.xl },
}));
