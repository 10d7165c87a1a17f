import { useState } from 'react';

import { isLowStock } from '@contract/alertRules';
import { isPositive, isZero } from '@contract/decimal';

import type { BranchView } from '../server/apiRouter';
import { useBranch } from './branchContext';
import { AmountField, Button, FormCard, SelectField } from './controls';

const PAYMENT_OPTIONS = [
  { id: 'paid', name: 'Paid' },
  { id: 'partial', name: 'Partial' },
  { id: 'unpaid', name: 'Unpaid' },
];

export function SaleForm({ customers }: Pick<BranchView, 'customers'>) {
  const [total, setTotal] = useState('');
  const [payment, setPayment] = useState('paid');
  const [partialAmount, setPartialAmount] = useState('');
  const [customerId, setCustomerId] = useState('');
  const paid = { paid: total, partial: partialAmount, unpaid: '0' }[payment];
  const defaultCustomer = { id: '', name: payment === 'paid' ? 'Walk-in' : 'Any account' };
  return (
    <FormCard title="New sale">
      <AmountField label="Sale amount" value={total} onChange={setTotal} />
      <SelectField
        label="Payment"
        options={PAYMENT_OPTIONS}
        value={payment}
        onChange={setPayment}
      />
      {payment === 'partial' && (
        <AmountField label="Amount paid" value={partialAmount} onChange={setPartialAmount} />
      )}
      <SelectField
        label="Sold to"
        options={[defaultCustomer, ...customers]}
        value={customerId}
        onChange={setCustomerId}
      />
      <Button
        variant="primary"
        action={{ type: 'recordSale', total, paid, customerId: customerId || undefined }}
      >
        Record sale
      </Button>
    </FormCard>
  );
}

export function StockForm({ products }: Pick<BranchView, 'products'>) {
  const [productId, setProductId] = useState(
    products.find((item) => !isLowStock(item))?.id ?? products[0]?.id ?? '',
  );
  const options = products.map((product) => ({
    id: product.id,
    name: `${product.name} · ${product.stock} ${product.unit}${isLowStock(product) ? ' · Low' : ''}`,
  }));
  return (
    <FormCard title="Stock">
      <SelectField label="Product" options={options} value={productId} onChange={setProductId} />
      <Button action={{ type: 'sellToLowStock', productId }}>Sell to low stock</Button>
      <Button action={{ type: 'restockProduct', productId }}>Restock</Button>
    </FormCard>
  );
}

export function DuesForm({ customers }: Pick<BranchView, 'customers'>) {
  const { formatAmount } = useBranch();
  // Only a customer who owes nothing raises an alert when a due opens.
  const initialCustomer = customers.find(({ balance }) => isZero(balance)) ?? customers[0];
  const [customerId, setCustomerId] = useState(initialCustomer?.id ?? '');
  const [amount, setAmount] = useState('');
  const options = customers.map(({ id, name, balance }) => ({
    id,
    name: isPositive(balance) ? `${name} · owes ${formatAmount(balance)}` : name,
  }));
  return (
    <FormCard title="Dues">
      <SelectField label="Customer" options={options} value={customerId} onChange={setCustomerId} />
      <AmountField label="Due amount" value={amount} onChange={setAmount} />
      <Button action={{ type: 'openDue', amount, customerId }}>Open due</Button>
      <Button action={{ type: 'settleDue', customerId }}>Settle in full</Button>
    </FormCard>
  );
}
