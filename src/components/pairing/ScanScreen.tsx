import { CodeScanner } from '../camera/CodeScanner';
import { StackScreen } from '../navigation/StackScreen';
import { FailureBanner } from './FailureBanner';
import { PairingSuccess } from './PairingSuccess';
import { usePairingAttempt } from './usePairingAttempt';

export function ScanScreen() {
  const { attempt, handleScan, submitCode } = usePairingAttempt();
  return (
    <StackScreen title="Scan pairing code">
      {attempt.status === 'paired' ? (
        <PairingSuccess branchName={attempt.branchName} />
      ) : (
        <CodeScanner
          codeKind="pairing"
          hint={
            attempt.status === 'failed' ? (
              <FailureBanner attempt={attempt} onRetry={submitCode} />
            ) : (
              'Point the camera at the code on your desktop POS.'
            )
          }
          busyLabel={attempt.status === 'pending' ? 'Pairing…' : undefined}
          onScan={handleScan}
        />
      )}
    </StackScreen>
  );
}
