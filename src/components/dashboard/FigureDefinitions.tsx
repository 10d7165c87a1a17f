import { useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '../IconButton';
import { Sheet } from '../Sheet';
import { Typography } from '../Typography';

const TITLE = 'About these figures';

const DEFINITIONS = {
  'Sales and sales count':
    'The value and the number of the day’s sales. The average is the value divided by the number.',
  'Revenue and profit':
    'What the desktop counts as income, and what it says is left after costs. The margin is profit as a share of revenue.',
  Expenses: 'The spending recorded for the day.',
  'Customer dues': 'What customers still owe you, from any day.',
  'Purchase orders': 'Orders to suppliers that are still pending.',
  'Through the day':
    'This phone adds up the day’s sales and compares them with the same weekday a week earlier, up to the same time on the store’s clock.',
  Refunds:
    'In the chart and its comparison, a return is subtracted on the day it happened, and a sale marked as refunded counts as zero. In the other figures, the desktop decides how refunds count.',
};

/** The button that opens the definitions, and their sheet. */
export function FigureDefinitions() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        variant="plain"
        icon="information-circle-outline"
        label={TITLE}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={TITLE} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Typography tone="textMuted">
          The desktop calculates the seven main figures, and Tillsight shows them as it sent them.
        </Typography>
        {Object.entries(DEFINITIONS).map(([term, definition]) => (
          <View key={term} accessible>
            <Typography weight="semibold">{term}</Typography>
            <Typography tone="textMuted">{definition}</Typography>
          </View>
        ))}
      </Sheet>
    </>
  );
}
