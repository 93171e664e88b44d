import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { AmountField } from './AmountField';

function Rent({ local }) {
  const { control } = useForm({ defaultValues: { price: '' } });
  const [currency, setCurrency] = useState(local);
  return (
    <AmountField
      isRent
      control={control}
      name="price"
      label="Rent"
      currency={currency}
      onCurrencyChange={setCurrency}
    />
  );
}

test.each([
  ['EUR', '월 800유로', /€800\.00/],
  ['EUR', '월 5만원입니다', /₩50,000/],
  ['INR', '5 lakh', /₹500,000/],
  ['IDR', '500rb', /IDR\s500,000/],
])('in %s, typing %s letter by letter shows %s', (local, typed, shown) => {
  render(<Rent local={local} />);
  for (let length = 1; length <= typed.length; length += 1)
    fireEvent.changeText(screen.getByPlaceholderText(/1,200/), typed.slice(0, length));
  expect(screen.getByText(shown)).toBeOnTheScreen();
});
