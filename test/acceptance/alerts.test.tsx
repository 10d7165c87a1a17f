import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildProduct, buildSale } from '../fakes/recordBuilders';
import { createPublishedPos, expectText, renderPairedApp } from '../support/emulatorApp';
import { pressButton } from '../support/renderApp';
import { getBranch } from '../support/testPhone';

async function tapNotification({ push }, title) {
  await waitFor(() => expect(push.notifications).toMatchObject([{ title }]));
  await act(async () => push.emitTap(push.notifications[0].target));
}

describe('large-sale alert', () => {
  it('notifies of a sale of 650 at a threshold of 500, and opens it on a tap', async () => {
    const pos = await createPublishedPos({}, { largeSaleThreshold: '1000' });
    const { services, runtime } = await renderPairedApp([pos]);
    await pressButton('Settings');
    await pressButton(/Large-sale threshold/);
    fireEvent.changeText(screen.getByLabelText('Amount in USD'), '500');
    await pressButton('Save');
    await waitFor(() => expect(getBranch(runtime, pos).pairing.registeredThreshold).toBe('500'));

    await pos.publish({
      sales: [buildSale({ id: 'INV/2027/01', number: 'INV/2027/01', total: '650' })],
    });
    await tapNotification(services, 'Large sale: $650.00');

    await expectText(/Sale INV\/2027\/01/);
  });
});

describe('low-stock alert', () => {
  it('notifies for an inactive branch in manual mode, and opens the product on a tap', async () => {
    const nakano = await createPublishedPos(
      { products: [buildProduct({ price: '480' })] },
      { name: 'Nakano', currency: 'JPY' },
    );
    const { services } = await renderPairedApp([await createPublishedPos(), nakano], {
      syncMode: 'manual',
    });

    await nakano.publish({ products: [buildProduct({ price: '480', stock: '3' })] });
    await tapNotification(services, 'Oat milk is low');

    await expectText('¥480');
  });
});
