import { isolateLeftToRight } from '../text';

export function formatMaskedNumber(method) {
  return isolateLeftToRight(`•••• ${method.lastDigits}`);
}

export function formatMethodName(method) {
  return isolateLeftToRight(`${method.brand} •••• ${method.lastDigits}`);
}
