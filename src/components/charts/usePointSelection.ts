import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';

import { triggerHaptic } from '@/lib/haptics';

const DRAG_THRESHOLD = 8;

/** Selects a point by a tap or a horizontal drag. A vertical drag stays with the scroll view. */
export function usePointSelection(labels: readonly string[], getIndexAt: (x: number) => number) {
  const [point, setPoint] = useState<{ index: number; label: string } | null>(null);
  // New values keep the selection. New labels, as for another period, clear it.
  const selection = point && labels[point.index] === point.label ? point : null;

  function selectIndex(index: number) {
    const label = labels[index];
    if (label === undefined || index === selection?.index) return;
    triggerHaptic('selection');
    setPoint({ index, label });
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => selectIndex(getIndexAt(x)));

  const tap = Gesture.Tap()
    .runOnJS(true)
    .withTestId('chart-tap')
    .maxDistance(DRAG_THRESHOLD)
    .onStart(({ x }) => {
      const index = getIndexAt(x);
      if (index === selection?.index) setPoint(null);
      else selectIndex(index);
    });

  return { selection, gesture: Gesture.Race(pan, tap) };
}
