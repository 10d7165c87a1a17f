import { useState } from 'react';
import { createRoot } from 'react-dom/client';

import { DEMO_BRANCHES } from '../demoBranches';
import { BranchPanel } from './BranchPanel';
import { SelectField } from './controls';

function Page() {
  const [branchId, setBranchId] = useState(DEMO_BRANCHES[0].id);
  const branch = DEMO_BRANCHES.find(({ id }) => id === branchId);
  return (
    <>
      <header className="row">
        <img src="/assets/logo.svg" alt="" width={44} height={44} />
        <div className="fill">
          <h1>POS simulator</h1>
          <p className="muted">Make a change here, then sync Tillsight to see it.</p>
        </div>
        <SelectField
          label="Branch"
          options={DEMO_BRANCHES}
          value={branchId}
          onChange={setBranchId}
        />
      </header>
      {branch && <BranchPanel key={branch.id} branch={branch} />}
    </>
  );
}

createRoot(document.body).render(<Page />);
