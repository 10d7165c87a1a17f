import cors from 'cors';
import express, { type ErrorRequestHandler } from 'express';
import QRCode from 'qrcode';
import { z } from 'zod';

import { InputError } from '../inputError';
import { actionSchema, performAction } from './actions';
import type { Terminal } from './terminal';

const LOCAL_ORIGIN_PATTERN = /^http:\/\/(127\.0\.0\.1|localhost):\d+$/;

function getBranchView({ shop, status }: Terminal) {
  return { ...shop.getOverview(), ...status };
}

async function getPairingView({ pairingDisplay }: Terminal) {
  const pairing = await pairingDisplay.getPairing();
  return { ...pairing, qrImageUrl: await QRCode.toDataURL(pairing.codeText, { scale: 10 }) };
}

export type BranchView = ReturnType<typeof getBranchView>;
export type PairingView = Awaited<ReturnType<typeof getPairingView>>;

/** Creates a new code, because a phone that has since unpaired may have redeemed the page's. */
async function createPreviewCode({ branch, client }: Terminal) {
  const codeText = JSON.stringify(await client.createPairingCode());
  return { branchId: branch.id, name: branch.name, codeText };
}

const sendError: ErrorRequestHandler = (
  error: Error & { status?: number },
  _request,
  response,
  _next,
) => {
  response
    .status(error instanceof InputError ? 400 : (error.status ?? 500))
    .json({ message: error.message });
};

/** The endpoints of the simulator's own page, and the one that the preview's camera reads. */
export function createApiRouter(terminals: Terminal[]) {
  function getTerminal(branchId: string): Terminal {
    const terminal = terminals.find(({ branch }) => branch.id === branchId);
    if (!terminal) throw new InputError(`There is no branch "${branchId}".`);
    return terminal;
  }

  return express
    .Router()
    .use(express.json())
    .get('/pairing-codes', cors({ origin: LOCAL_ORIGIN_PATTERN }), async (_request, response) => {
      response.json(await Promise.all(terminals.map(createPreviewCode)));
    })
    .get('/branches/:id', (request, response) => {
      response.json(getBranchView(getTerminal(request.params.id)));
    })
    .get('/branches/:id/pairing', async (request, response) => {
      response.json(await getPairingView(getTerminal(request.params.id)));
    })
    .post('/branches/:id/actions', async (request, response) => {
      const { data: action, error } = actionSchema.safeParse(request.body);
      if (error) throw new InputError(z.prettifyError(error));
      response.json({ message: await performAction(getTerminal(request.params.id), action) });
    })
    .use(sendError);
}
