import { View } from 'react-native';

import { splitWideRuns } from '@/domain/saleReceipt';
import { defineStyles } from '@/theme/defineStyles';
import { SPACING } from '@/theme/layout';

import { Typography } from '../Typography';
import { COLUMN_WIDTH_EM, type ReceiptMetrics } from './receiptMetrics';

const PAPER_RADIUS = 6;
const TEXT_PROPS = { variant: 'mono', tone: 'onPaper', allowFontScaling: false } as const;

interface ReceiptLineProps {
  text: string;
  metrics: ReceiptMetrics;
  isFirst: boolean;
  isLast: boolean;
}

export function ReceiptLine({ text, metrics, isFirst, isLast }: ReceiptLineProps) {
  const styles = useStyles();
  const { fontSize, paddingLeft } = metrics;
  const font = { fontSize, lineHeight: Math.round(fontSize * 1.5) };
  // A wide glyph is 1 em wide, and the spacing extends it to two columns.
  const wideFont = { ...font, letterSpacing: fontSize * (2 * COLUMN_WIDTH_EM - 1) };
  return (
    <View style={[styles.paper, { paddingLeft }, isFirst && styles.first, isLast && styles.last]}>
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
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  paper: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.paper,
  },
  first: {
    paddingTop: SPACING.xl,
    borderTopWidth: 1,
    borderTopLeftRadius: PAPER_RADIUS,
    borderTopRightRadius: PAPER_RADIUS,
  },
  last: {
    paddingBottom: SPACING.xl,
    borderBottomWidth: 1,
    borderBottomLeftRadius: PAPER_RADIUS,
    borderBottomRightRadius: PAPER_RADIUS,
  },
}));
