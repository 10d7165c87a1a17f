import { useEffect, useState } from 'react';

import { triggerHaptic } from '@/lib/haptics';

import { CodeScanner } from '../camera/CodeScanner';
import { StackScreen } from '../navigation/StackScreen';
import { BarcodeResult } from './BarcodeResult';

export function BarcodeScreen() {
  const [code, setCode] = useState<string | null>(null);

  useEffect(() => {
    if (code !== null) triggerHaptic('selection');
  }, [code]);

  return (
    <StackScreen title="Scan a barcode">
      {code === null ? (
        <CodeScanner
          codeKind="product"
          hint="Point the camera at a product’s barcode to see its stock and price."
          // The camera reports repeatedly until it unmounts, so only the first code counts.
          onScan={(text) => setCode((firstCode) => firstCode ?? text)}
        />
      ) : (
        <BarcodeResult code={code} onScanAgain={() => setCode(null)} />
      )}
    </StackScreen>
  );
}
