import { createUpiLink } from '.';

it('encodes the shop name so that it cannot add parameters', () => {
  const link = createUpiLink({ upiId: 'shop@bank', payeeName: 'A&am=1', amountPaise: 120_050, note: '' });

  expect(link).toBe('upi://pay?pa=shop@bank&pn=A%26am%3D1&am=1200.50&cu=INR');
});

it('leaves the amount to the payer above one lakh rupees', () => {
  const link = createUpiLink({ upiId: 'shop@bank', payeeName: 'Shop', amountPaise: 10_000_100, note: '' });

  expect(link).toBe('upi://pay?pa=shop@bank&pn=Shop&cu=INR');
});
