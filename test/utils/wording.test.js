import contract from '../../src/api/contract.json';
import {
  getErrorMessage,
  MESSAGES_BY_CODE,
  MESSAGES_BY_REASON,
} from '../../src/utils/errorMessages';
import { LABELS } from '../../src/utils/labels';

it.each(Object.keys(LABELS))('labels every value of the %s enum', (enumName) => {
  expect(Object.keys(LABELS[enumName])).toEqual(contract[enumName].enum);
});

it('has a message for every ErrorCode', () => {
  expect(contract.ErrorCode.enum.filter((code) => !MESSAGES_BY_CODE[code])).toEqual([]);
});

it('has a message for every ValidationReason', () => {
  const reasons = contract.ValidationReason.enum;

  expect(reasons.filter((reason) => !MESSAGES_BY_REASON[reason])).toEqual([]);
});

it('states when a rate-limited request may be retried', () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 15, 9, 0) });
  const retryAt = new Date(2027, 0, 15, 9, 12).getTime();

  expect(getErrorMessage({ code: 'rate_limited', retryAt })).toMatch('Try again after 9:12 AM.');
});
