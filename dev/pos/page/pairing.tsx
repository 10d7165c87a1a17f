import moment from 'moment-timezone';
import { useEffect, useState } from 'react';

import { formatTime } from '@/domain/dateFormat';

import type { PairingView } from '../server/apiRouter';
import { useBranch } from './branchContext';
import { Button, Field } from './controls';

function Countdown({ expiryTime }: { expiryTime: number }) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 250);
    return () => clearInterval(timer);
  }, []);
  return (
    <span className="muted fill" role="timer">
      {now < expiryTime ? `Expires in ${moment.utc(expiryTime - now).format('m:ss')}` : 'Expired'}
    </span>
  );
}

export function PairingCode({ codeText, expiryTime, qrImageUrl }: PairingView) {
  return (
    <>
      <img className="qr" src={qrImageUrl} alt="Pairing QR code" width={256} height={256} />
      <div className="row">
        <Countdown expiryTime={expiryTime} />
        <Button action={{ type: 'refreshCode' }}>Refresh code</Button>
      </div>
      <Field label="Code text">
        {(id) => (
          <textarea
            id={id}
            readOnly
            rows={4}
            value={codeText}
            onFocus={(event) => event.target.select()}
          />
        )}
      </Field>
    </>
  );
}

export function DeviceList({ devices }: PairingView) {
  const { branch } = useBranch();
  if (devices.length === 0) return <p className="muted">None yet. Scan the code with Tillsight.</p>;
  return (
    <ul>
      {devices.map(({ id, name, pairedAt }) => (
        <li key={id} className="row">
          <span className="fill">{name}</span>
          <span className="muted">Paired at {formatTime(pairedAt, branch.timeZone)}</span>
          <Button
            variant="destructive"
            subject={name}
            action={{ type: 'revokeDevice', deviceId: id }}
          >
            Revoke
          </Button>
        </li>
      ))}
    </ul>
  );
}
