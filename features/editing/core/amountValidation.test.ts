import { validateAmount } from './amountValidation';

const DAILY_BUDGET = {
  field: 'dailyBudgetMicro',
  initialText: '100.00',
  currentMicro: 100_000_000,
  currency: 'USD',
  lifetimeSpend: null,
};

test.each(['100.00', '100', ' 100,0 '])('treats %j as the current amount', (text) => {
  expect(validateAmount({ ...DAILY_BUDGET, text })).toEqual({ status: 'unchanged' });
});

test('treats a retyped amount with sub-cent precision as unchanged', () => {
  const input = { ...DAILY_BUDGET, field: 'bidMicro', currentMicro: 853_400, initialText: '0.85', text: ',85' };
  expect(validateAmount(input)).toEqual({ status: 'unchanged' });
});

test('accepts an untouched amount that is above the limit', () => {
  const input = { ...DAILY_BUDGET, currentMicro: 2e13, initialText: '20000000.00', text: '20000000.00' };
  expect(validateAmount(input)).toEqual({ status: 'unchanged' });
});

test('refuses a blank budget', () => {
  expect(validateAmount({ ...DAILY_BUDGET, text: '' })).toEqual({ status: 'invalid', error: 'empty' });
});

test.each([
  [100_000_000, '100.00', { status: 'changed', amountMicro: null }],
  [null, '', { status: 'unchanged' }],
])('reads a blank spend cap as none when the cap is %p', (currentMicro, initialText, expected) => {
  expect(validateAmount({ ...DAILY_BUDGET, field: 'spendCapMicro', currentMicro, initialText, text: ' ' })).toEqual(
    expected,
  );
});

describe('a lifetime budget', () => {
  const validateLifetimeBudget = (text, lifetimeSpend) =>
    validateAmount({ ...DAILY_BUDGET, field: 'lifetimeBudgetMicro', text, lifetimeSpend });

  test('can equal the spend', () => {
    expect(validateLifetimeBudget('60', { spendMicro: 60_000_000, isLowerBound: false })).toEqual({
      status: 'changed',
      amountMicro: 60_000_000,
    });
  });

  test('cannot be one micro-unit below the spend', () => {
    expect(validateLifetimeBudget('60', { spendMicro: 60_000_001, isLowerBound: false }).error).toBe(
      'belowLifetimeSpend',
    );
  });

  test('cannot change while the spend is unknown', () => {
    expect(validateLifetimeBudget('150', null).error).toBe('lifetimeSpendUnknown');
  });

  test('cannot decrease when the spend is a lower bound', () => {
    expect(validateLifetimeBudget('90', { spendMicro: 1, isLowerBound: true }).error).toBe('lifetimeSpendIncomplete');
  });

  test('can increase when the spend is a lower bound', () => {
    expect(validateLifetimeBudget('110', { spendMicro: 1, isLowerBound: true }).status).toBe('changed');
  });
});
