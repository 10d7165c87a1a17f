import { useActionState, useState } from 'react';

import type { ViewfinderProps } from '@/services/camera';

import { DEMO_BRANCHES } from '../../pos/demoBranches';
import { SIMULATOR_URL } from '../../runner/addresses';

async function fetchCodeText(branchId: unknown): Promise<string | undefined> {
  const response = await fetch(`${SIMULATOR_URL}/api/pairing-codes`);
  const codes: { branchId: string; codeText: string }[] = response.ok ? await response.json() : [];
  return codes.find((code) => code.branchId === branchId)?.codeText;
}

function SimulatorCodes({ onScan }: Pick<ViewfinderProps, 'onScan'>) {
  // The code is fetched on the tap, so that it is neither used nor expired.
  const [hasFailed, scanCode, isPending] = useActionState(async (_: boolean, form: FormData) => {
    const codeText = await fetchCodeText(form.get('branchId')).catch(() => undefined);
    if (codeText) onScan(codeText);
    return !codeText;
  }, false);

  return (
    <form action={scanCode}>
      <p>Tap a simulated desktop’s code</p>
      {DEMO_BRANCHES.map(({ id, name }) => (
        <button key={id} name="branchId" value={id} disabled={isPending}>
          {name}
        </button>
      ))}
      {hasFailed && <p role="alert">The POS simulator did not answer. Is “npm run dev” running?</p>}
    </form>
  );
}

export function Viewfinder({ codeKind, onScan }: ViewfinderProps) {
  const [codeText, setCodeText] = useState('');
  return (
    <div className="stand-in viewfinder">
      {codeKind === 'pairing' && <SimulatorCodes onScan={onScan} />}
      <form
        className="code-form"
        onSubmit={(event) => {
          event.preventDefault();
          onScan(codeText);
        }}
      >
        <label>
          Code text
          <input required value={codeText} onChange={({ target }) => setCodeText(target.value)} />
        </label>
        <button className="primary">Scan</button>
      </form>
    </div>
  );
}
